from uuid import UUID

from sqlalchemy import select

from homerow.extensions import db
from homerow.modules.models import Module

# code, title, year, term, description, outcomes
MODULES = [
    (
        "CS101",
        "Programming Fundamentals",
        1,
        1,
        "Learn to solve problems in Python, from your first loop to a tested command-line project. No experience is assumed.",
        [
            "Break a problem into functions",
            "Choose between lists, sets and dictionaries",
            "Test and debug your own programs",
        ],
    ),
    (
        "CS102",
        "Computer Systems",
        1,
        1,
        "Follow a program down through the operating system to memory, the processor and logic gates.",
        [
            "Convert between binary, hexadecimal and decimal",
            "Explain how a processor runs instructions",
            "Work confidently in a Linux shell",
        ],
    ),
    (
        "CS103",
        "Maths for Computing",
        1,
        1,
        "The logic, sets, graphs and probability that the rest of the programme builds on.",
        [
            "Simplify Boolean expressions",
            "Model problems with sets and graphs",
            "Summarise data with basic statistics",
        ],
    ),
    (
        "CS104",
        "Database Design",
        1,
        2,
        "Turn a client's brief into a relational database, then query it with SQL in weekly PostgreSQL labs.",
        [
            "Draw an entity-relationship diagram from a brief",
            "Normalise a schema to third normal form",
            "Write queries with joins, grouping and subqueries",
            "Protect data with constraints and transactions",
        ],
    ),
    (
        "CS105",
        "Computer Networks",
        1,
        2,
        "Build and troubleshoot small networks on real switches and routers in the networking lab.",
        [
            "Describe each layer of TCP/IP",
            "Plan an IPv4 addressing scheme",
            "Diagnose faults from a packet capture",
        ],
    ),
    (
        "CS106",
        "Web Development",
        1,
        3,
        "Design, build and publish an accessible website with HTML, CSS and JavaScript.",
        [
            "Build responsive page layouts",
            "Fetch and display data from an API",
            "Audit a site for accessibility",
        ],
    ),
    (
        "CS201",
        "Software Engineering",
        2,
        1,
        "Work in a team of five to deliver a product in two-week sprints.",
        [
            "Write and estimate user stories",
            "Review code and manage branches",
            "Automate tests and releases",
        ],
    ),
    (
        "CS202",
        "Data Structures and Algorithms",
        2,
        1,
        "Find out why some programs slow down as data grows, and how to write ones that don't.",
        [
            "Compare algorithms with big-O notation",
            "Implement trees, heaps and hash tables",
            "Apply graph search to real problems",
        ],
    ),
    (
        "CS203",
        "Cyber Security",
        2,
        2,
        "Assess the risks to a small organisation and put practical defences in place.",
        [
            "Produce a threat model",
            "Use encryption and authentication correctly",
            "Plan the response to an incident",
        ],
    ),
    (
        "CS204",
        "Mobile App Development",
        2,
        2,
        "Take a phone app from paper sketches to a tested build.",
        [
            "Prototype and test an interface with users",
            "Store and sync data offline",
            "Prepare an app for release",
        ],
    ),
    (
        "CS205",
        "Cloud and DevOps",
        2,
        3,
        "Deploy, monitor and scale a web service.",
        [
            "Package a service in a container",
            "Describe infrastructure as code",
            "Set up monitoring and alerts",
        ],
    ),
    (
        "CS206",
        "Final Project",
        2,
        3,
        "Deliver a substantial project for a local employer, with a supervisor to guide you.",
        [
            "Agree a scope and plan with a client",
            "Build and evaluate a working solution",
            "Present your work at the summer showcase",
        ],
    ),
]


def get_module_id(code: str) -> UUID:
    return db.session.scalars(select(Module.id).where(Module.code == code)).one()


def seed_modules() -> None:
    db.session.add_all(
        Module(
            code=code,
            title=title,
            year=year,
            term=term,
            credits=20,
            description=description,
            outcomes=outcomes,
        )
        for code, title, year, term, description, outcomes in MODULES
    )
