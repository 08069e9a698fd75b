"""Flask extension instances, bound to the app in create_app."""

from flask_login import LoginManager
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from homerow.core.database import RequestSession
from homerow.core.models import Base

db = SQLAlchemy(
    metadata=Base.metadata, session_options={"class_": RequestSession, "expire_on_commit": False}
)
migrate = Migrate()
mail = Mail()
socketio = SocketIO()
login_manager = LoginManager()
login_manager.session_protection = None
