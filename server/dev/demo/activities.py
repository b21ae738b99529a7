"""Fictional text for the demo entries, by specialty name."""

from typing import NamedTuple

from countersign.logbook.models import EntryType


class ClinicalCase(NamedTuple):
    """`title` is the title of an item of the specialty's module."""

    title: str
    diagnosis: str
    notes: str


CLINICAL_CASES = {
    "General Surgery": [
        ClinicalCase("Appendectomy", "Acute appendicitis", "Retrocaecal, inflamed, intact."),
        ClinicalCase("Hernia surgery", "Right inguinal hernia", "Mesh repair; nerve preserved."),
        ClinicalCase("Surgical wound management", "Diabetic foot", "Debrided to bleeding edges."),
        ClinicalCase("FAST ultrasound", "Blunt abdominal trauma", "Fluid in Morison’s pouch."),
        ClinicalCase("CVP line", "Septic shock", "Right internal jugular, under ultrasound."),
        ClinicalCase("Hydrocele surgery", "Left hydrocele", "Sac everted. No drain was needed."),
        ClinicalCase(
            "Split thickness skin graft", "Post-burn raw area", "Meshed graft from thigh."
        ),
        ClinicalCase("Proctoscopy", "Bleeding per rectum", "Grade II haemorrhoids at 3 and 7."),
        ClinicalCase("Shock management", "Hypovolaemic shock", "Responded to two fluid boluses."),
    ],
    "Paediatrics": [
        ClinicalCase("Lumbar puncture (CSF tap)", "Suspected meningitis", "Clear CSF, first pass."),
        ClinicalCase("Peripheral IV cannulation", "Severe dehydration", "24G, dorsum of hand."),
        ClinicalCase("Pleural tap", "Parapneumonic effusion", "Straw-coloured fluid, 60 mL."),
        ClinicalCase("Peripheral blood smear", "Severe anaemia", "Microcytic, hypochromic cells."),
        ClinicalCase("Developmental screening", "Speech delay", "Referred for a hearing test."),
        ClinicalCase("Oxygen delivery", "Pneumonia", "Nasal prongs at 2 L/min; SpO2 rose to 96%."),
    ],
}

SESSIONS = {
    "General Surgery": [
        (EntryType.CASE_PRESENTATION, "Obstructive jaundice"),
        (EntryType.CASE_PRESENTATION, "Solitary thyroid nodule"),
        (EntryType.JOURNAL_CLUB, "Early feeding after bowel surgery"),
        (EntryType.JOURNAL_CLUB, "Antibiotics alone for appendicitis"),
        (EntryType.SEMINAR, "Fluids after surgery"),
        (EntryType.SEMINAR, "Surgical site infection"),
        (EntryType.GRAND_ROUNDS, "Necrotising pancreatitis"),
        (EntryType.TEACHING, "Suturing for interns"),
    ],
    "Paediatrics": [
        (EntryType.CASE_PRESENTATION, "Nephrotic syndrome"),
        (EntryType.JOURNAL_CLUB, "High-flow oxygen in bronchiolitis"),
        (EntryType.SEMINAR, "Neonatal jaundice"),
        (EntryType.GRAND_ROUNDS, "Kawasaki disease"),
        (EntryType.TEACHING, "Growth charts for interns"),
    ],
}

PATIENT_AGES = {"General Surgery": range(18, 75), "Paediatrics": range(1, 13)}

STRENGTHS = ["Well prepared.", "Calm and methodical.", "Clear notes.", "Sound reasoning.", ""]
IMPROVEMENTS = ["Read up on the complications.", "Explain each step as you go.", "", ""]
RETURN_COMMENT = "Add your findings and what you learned."
