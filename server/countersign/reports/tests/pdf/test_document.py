from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta

import pytest

from countersign.reports.pdf.logbook import Section
from countersign.reports.tests.pdf.examples import ENTRY, FULL_LOGBOOK, INDIC_TEXTS, PARTICULARS
from countersign.reports.tests.pdf.reading import extract_text, render_pdf


@pytest.fixture(scope="module")
def book():
    entries = [
        replace(
            ENTRY, title=f"Case {index:03}", activity_date=ENTRY.activity_date + timedelta(index)
        )
        for index in range(60)
    ]
    return render_pdf(FULL_LOGBOOK, entries=entries)


def get_chapter_page_indexes(reader):
    return {
        item.title: reader.get_destination_page_number(item)
        for item in reader.outline
        if not isinstance(item, list)
    }


def test_every_page_is_a4(book):
    sizes = {(round(page.mediabox.width), round(page.mediabox.height)) for page in book.pages}
    assert sizes == {(595, 842)}


def test_pages_use_no_colour(book):
    operators = {operator for page in book.pages for _, operator in page.get_contents().operations}
    assert operators & {b"g", b"rg", b"RG", b"k", b"K"} == {b"g"}


def test_all_text_uses_embedded_fonts(book):
    fonts = []

    def collect_font(text, _matrix, _text_matrix, font, _size):
        if text.strip():
            fonts.append(font)

    for page in book.pages:
        page.extract_text(visitor_text=collect_font)

    assert {"/FontFile2" in font["/FontDescriptor"] for font in fonts} == {True}


def test_every_page_has_name_registration_number_and_page_number(book):
    for number, page in enumerate(book.pages, start=1):
        text = extract_text([page])
        assert "Dr Ananya Rao" in text
        assert "MMC/2021/04821" in text
        assert text.endswith(f"Page {number} of {len(book.pages)}")


def test_bookmarks_list_the_chapters_in_order(book):
    assert list(get_chapter_page_indexes(book)) == [
        "Cover",
        "Certificate",
        "Particulars",
        "Contents",
        "Summary",
        "Rotations and DRP",
        "Academic sessions",
        "Procedures and diagnostics",
        "Teaching",
        "Thesis, research and certificates",
        "Appraisals and AETCOM",
        "Monthly sign-offs",
    ]


def test_contents_give_the_page_where_each_section_starts(book):
    contents = extract_text([book.pages[3]])
    sections = list(get_chapter_page_indexes(book).items())[4:]
    for number, (title, page_index) in enumerate(sections, start=1):
        assert f"{number} {title} {page_index + 1} " in contents
        assert extract_text([book.pages[page_index]]).startswith(f"{number} {title}")


def test_month_bookmark_opens_the_page_of_its_first_entry(book):
    children = {
        item.title: item for group in book.outline if isinstance(group, list) for item in group
    }
    page = book.pages[book.get_destination_page_number(children["April 2024"])]
    assert "April 2024 28 1 Apr 2024 Case 027" in extract_text([page])


def test_table_header_repeats_on_every_page(book):
    indexes = get_chapter_page_indexes(book)
    pages = book.pages[indexes["Procedures and diagnostics"] : indexes["Teaching"]]
    header = "No. Date Procedure or diagnostic task Role Verified by Score"
    assert len(pages) > 1
    assert {extract_text([page]).count(header) for page in pages} == {1}


def test_every_entry_prints_once(book):
    text = extract_text(book.pages)
    assert [text.count(f"Case {index:03}") for index in range(60)] == [1] * 60


def test_certificate_has_four_signature_spaces(book):
    text = extract_text([book.pages[1]])
    assert "Signature of the Resident Dr Ananya Rao" in text
    assert "Signature and seal of the Guide Dr Meera Iyer" in text
    assert "Signature and seal of the Head of Department Dr Sanjay Kulkarni" in text
    assert "Signature and seal of the Dean or Principal Name:" in text


def test_certificate_with_long_names_fits_one_page():
    particulars = replace(
        PARTICULARS,
        full_name="Dr Venkata Subrahmanya Lakshminarayana Sastry Chandrasekharan",
        college="Sahyadri Institute of Postgraduate Medical Education and Research and Hospital",
        department="Dermatology, Venereology and Leprosy",
        course="MD Dermatology, Venereology and Leprosy",
    )
    assert get_chapter_page_indexes(render_pdf(particulars=particulars))["Particulars"] == 2


def test_particulars_name_a_missing_guide():
    reader = render_pdf(particulars=replace(PARTICULARS, guide=None))
    assert "Guide Not yet assigned" in extract_text([reader.pages[2]])


def test_export_time_prints_in_india_time(book):
    assert "8 Jan 2027, 02:00 IST" in extract_text([book.pages[2]])


def test_qr_code_on_the_cover_links_to_the_authenticity_page(book):
    [annotation] = book.pages[0].annotations
    assert annotation.get_object()["/A"]["/URI"] == FULL_LOGBOOK.authenticity_url


def test_unselected_section_is_not_printed():
    reader = render_pdf(FULL_LOGBOOK, sections=frozenset({Section.TEACHING}))
    assert list(get_chapter_page_indexes(reader))[4:] == ["Teaching"]
    assert ENTRY.title not in extract_text(reader.pages)


def test_contents_name_unselected_sections():
    reader = render_pdf(sections=frozenset(Section) - {Section.APPRAISALS})
    assert "Left out of this export: Appraisals and AETCOM." in extract_text([reader.pages[3]])


def test_concurrent_exports_equal_sequential_exports():
    def render_page_streams(name):
        reader = render_pdf(FULL_LOGBOOK, particulars=replace(PARTICULARS, full_name=name))
        return [page.get_contents().get_data() for page in reader.pages]

    with ThreadPoolExecutor(len(INDIC_TEXTS)) as executor:
        concurrent_streams = list(executor.map(render_page_streams, INDIC_TEXTS.values()))

    assert concurrent_streams == [render_page_streams(name) for name in INDIC_TEXTS.values()]
