"""Recognises the spellings and short forms of medical subjects and courses."""

import re
from collections import defaultdict
from collections.abc import Iterable, Mapping
from difflib import get_close_matches

from countersign.core.spreadsheets.text import get_match_key
from countersign.curriculum.models import Specialty

SUBJECT_ALIASES = {
    "Anaesthesiology": ("Anaesthesia",),
    "Community Medicine": ("PSM", "SPM", "Preventive and Social Medicine"),
    "Dermatology, Venereology and Leprosy": ("Dermatology", "DVL", "Skin and VD"),
    "Forensic Medicine and Toxicology": ("Forensic Medicine", "FMT"),
    "General Medicine": ("Medicine", "Gen Medicine", "Internal Medicine"),
    "General Surgery": ("Surgery", "Gen Surgery"),
    "Geriatrics": ("Geriatric Medicine",),
    "Immuno Haematology and Blood Transfusion": ("IHBT", "Transfusion Medicine"),
    "Obstetrics and Gynaecology": ("OBG", "OBGY", "OBGYN", "Obs and Gynae", "O and G"),
    "Orthopaedics": ("Ortho",),
    "Otorhinolaryngology": ("ENT",),
    "Physical Medicine and Rehabilitation": ("PMR",),
    "Radiation Oncology": ("Radiotherapy",),
    "Radio-diagnosis": ("Radiology",),
    "Respiratory Medicine": ("Pulmonary Medicine", "Chest Medicine", "TB and Chest"),
}
DEPARTMENT_AFFIX = re.compile(r"^(department|deptt?)(of)?|(department|deptt?)$")
DIPLOMA_ABBREVIATION = re.compile(r"\(([^()]*)\)")
MIN_SIMILARITY = 0.85


def get_spelling_key(name: str) -> str:
    """Returns a match key that is also equal for "Paediatrics" and "Pediatrics"."""
    return get_match_key(name).replace("ae", "e")


SUBJECT_KEYS_BY_ALIAS = {
    get_spelling_key(alias): get_spelling_key(subject)
    for subject, aliases in SUBJECT_ALIASES.items()
    for alias in aliases
}


def get_subject_key(name: str) -> str:
    """Returns a key that is equal for "Dept. of ENT" and "Otorhinolaryngology"."""
    key = DEPARTMENT_AFFIX.sub("", get_spelling_key(name))
    return SUBJECT_KEYS_BY_ALIAS.get(key, key)


def list_course_spellings(specialty: Specialty) -> list[str]:
    degree = specialty.degree
    subject = DIPLOMA_ABBREVIATION.sub("", specialty.name).strip()
    spellings = [specialty.display_name, *DIPLOMA_ABBREVIATION.findall(specialty.name)]
    for name in (specialty.name, subject, *SUBJECT_ALIASES.get(subject, ())):
        spellings += [f"{degree} {name}", f"{degree} in {name}", f"{name} {degree}"]
        # A subject without a degree means the degree course, not the diploma.
        if degree != "Diploma":
            spellings.append(name)
    return spellings


def index_courses(specialties: Iterable[Specialty]) -> dict[str, list[Specialty]]:
    """Maps each spelling key to the courses that it can mean."""
    courses = defaultdict(list)
    for specialty in specialties:
        for key in set(map(get_spelling_key, list_course_spellings(specialty))):
            courses[key].append(specialty)
    return dict(courses)


def find_similar_name(key: str, names_by_key: Mapping[str, str]) -> str | None:
    similar_keys = get_close_matches(key, names_by_key, n=1, cutoff=MIN_SIMILARITY)
    return names_by_key[similar_keys[0]] if similar_keys else None
