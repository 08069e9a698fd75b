from urllib.parse import urljoin

from dev.seed.modules import get_module_id
from homerow.core.clock import get_current_time
from homerow.extensions import db
from homerow.resources.models import Resource, ResourceType

BASE_URL = "https://college.example/computing/"
LAST_YEAR = get_current_time().year - 1

# module code, title, URL (absolute, or relative to BASE_URL)
RESOURCES_BY_TYPE = {
    ResourceType.PAST_PAPER: [
        ("CS101", f"Practical test {LAST_YEAR}, with answers", "cs101/practical-test.pdf"),
        ("CS102", f"Written exam {LAST_YEAR}", "cs102/written-exam.pdf"),
        ("CS103", f"Autumn {LAST_YEAR} exam paper", "cs103/autumn-exam.pdf"),
        ("CS104", f"Summer {LAST_YEAR} exam paper", "cs104/summer-exam.pdf"),
        ("CS105", f"Winter {LAST_YEAR - 1} exam paper", "cs105/winter-exam.pdf"),
        ("CS202", f"Data structures exam {LAST_YEAR}", "cs202/exam.pdf"),
        ("CS203", f"Resit paper {LAST_YEAR}", "cs203/resit.pdf"),
    ],
    ResourceType.MATERIAL: [
        ("CS101", "Debugging checklist", "cs101/debugging.pdf"),
        ("CS102", "Binary and hex practice", "cs102/binary-and-hex.pdf"),
        ("CS103", "Logic and sets formula sheet", "cs103/formula-sheet.pdf"),
        ("CS104", "Normalisation, step by step", "cs104/normalisation.pdf"),
        ("CS104", "SQL practice set", "cs104/sql-practice.pdf"),
        ("CS105", "Subnetting worksheet", "cs105/subnetting.pdf"),
        ("CS204", "Paper prototyping kit", "cs204/prototyping.pdf"),
        ("CS206", "Final project handbook", "cs206/handbook.pdf"),
        (None, "Writing your CV or résumé", "careers/cv-guide.pdf"),
    ],
    ResourceType.LINK: [
        ("CS101", "The Python tutorial", "https://docs.python.org/3/tutorial/"),
        ("CS104", "PostgreSQL tutorial", "https://www.postgresql.org/docs/current/tutorial.html"),
        ("CS105", "Wireshark user's guide", "https://www.wireshark.org/docs/wsug_html_chunked/"),
        (
            "CS106",
            "Learn web development",
            "https://developer.mozilla.org/en-US/docs/Learn_web_development",
        ),
        ("CS202", "Algorithms, animated", "https://visualgo.net/en"),
        ("CS203", "OWASP Top Ten", "https://owasp.org/www-project-top-ten/"),
        ("CS205", "Get started with Docker", "https://docs.docker.com/get-started/"),
        ("CS201", "Pro Git", "https://git-scm.com/book/en/v2"),
    ],
}


def seed_resources() -> None:
    for resource_type, resources in RESOURCES_BY_TYPE.items():
        db.session.add_all(
            Resource(
                title=title,
                type=resource_type,
                module_id=get_module_id(module_code) if module_code else None,
                url=urljoin(BASE_URL, url),
            )
            for module_code, title, url in resources
        )
