from countersign.appraisals.quarters import Quarter
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.formatting import DASH, build_signatory_cell
from countersign.reports.pdf.logbook import Appraisal, Logbook
from countersign.reports.pdf.page import Alignment
from countersign.reports.pdf.styles import BODY, CAPTION, CELL_STRONG
from countersign.reports.pdf.table import Column, Row, add_table, emphasize_text

COLUMNS = (
    Column("Quarter", 52),
    Column("Domain", 74),
    Column("Score", 44, Alignment.CENTER),
    Column("Remarks", 189),
    Column("Appraised by", 100),
)


def add_appraisals(chapter: Chapter, logbook: Logbook) -> None:
    if logbook.appraisals:
        chapter.add_paragraph(
            "Quarterly appraisals by the Head of Department. Scores are out of 5.\n"
            "AETCOM stands for attitude, ethics and communication.",
            BODY,
        )
    rows = [build_row(appraisal) for appraisal in logbook.appraisals]
    add_table(chapter, COLUMNS, rows, "No appraisals have been submitted for this period.")


def build_row(appraisal: Appraisal) -> Row:
    quarter = Quarter(appraisal.year, appraisal.quarter)
    scores = {
        "Knowledge": appraisal.knowledge,
        "Skills": appraisal.skills,
        "Attitude": appraisal.attitude,
        "Communication": appraisal.communication,
        "AETCOM": appraisal.aetcom_score,
    }
    return (
        [(quarter.name, CELL_STRONG), (quarter.month_range, CAPTION)],
        "\n".join(scores),
        emphasize_text("\n".join(map(str, scores.values()))),
        appraisal.remarks or DASH,
        build_signatory_cell(appraisal.hod, appraisal.submitted_on),
    )
