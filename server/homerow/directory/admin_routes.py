from homerow.core.staff_api import StaffResource, add_resource_routes, create_staff_blueprint
from homerow.directory.models import Club, Faq, StaffContact
from homerow.directory.operations import save_faq
from homerow.directory.schemas import StaffClubSchema, StaffContactSchema, StaffFaqSchema

CLUBS = StaffResource(Club, StaffClubSchema, [Club.name], is_descending=False)
CONTACTS = StaffResource(StaffContact, StaffContactSchema, [StaffContact.name], is_descending=False)
FAQS = StaffResource(Faq, StaffFaqSchema, [Faq.position], is_descending=False, save=save_faq)

blueprint = create_staff_blueprint("directory")
add_resource_routes(blueprint, "/clubs", CLUBS)
add_resource_routes(blueprint, "/staff", CONTACTS)
add_resource_routes(blueprint, "/faqs", FAQS)
