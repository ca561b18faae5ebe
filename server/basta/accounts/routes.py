from apiflask import APIBlueprint
from flask import request
from flask_jwt_extended import verify_jwt_in_request

from basta.accounts import credentials, password_reset, profile, sessions
from basta.accounts.authentication import (
    get_current_login_session_id,
    get_current_refresh_generation,
    get_current_user,
)
from basta.accounts.schemas import (
    Account,
    AuthResponse,
    ChangePasswordRequest,
    ForgotPasswordRequest,
    LoginRequest,
    OperatorContact,
    PreferencesResponse,
    PushTokenRequest,
    RegisterRequest,
    ResetPasswordRequest,
    TokenPair,
    UpdateAccountRequest,
    UpdatePreferencesRequest,
)
from basta.accounts.serializers import serialize_account, serialize_sign_in, serialize_tokens
from basta.core.authentication import public
from basta.core.database import get_session
from basta.core.dependencies import get_dependencies

blueprint = APIBlueprint("accounts", __name__, template_folder="templates")


@blueprint.post("/auth/register")
@public
@blueprint.input(RegisterRequest)
@blueprint.output(AuthResponse, status_code=201)
def register_member(json_data: RegisterRequest) -> AuthResponse:
    """Create an account and sign it in."""
    login_session = credentials.register_member(get_session(), json_data, request.remote_addr)
    return serialize_sign_in(get_session(), login_session)


@blueprint.post("/auth/login")
@public
@blueprint.input(LoginRequest)
@blueprint.output(AuthResponse)
def sign_in(json_data: LoginRequest) -> AuthResponse:
    """Start a session."""
    login_session = credentials.sign_in(get_session(), json_data, request.remote_addr)
    return serialize_sign_in(get_session(), login_session)


@blueprint.post("/auth/refresh")
@public
@blueprint.output(TokenPair)
def refresh_tokens() -> TokenPair:
    """Exchange the refresh token, sent as the bearer token, for a new pair."""
    verify_jwt_in_request(refresh=True)
    login_session = sessions.rotate_refresh_token(
        get_session(), get_current_login_session_id(), get_current_refresh_generation()
    )
    return serialize_tokens(login_session)


@blueprint.post("/auth/logout")
@public
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    """Revoke the session of the refresh token, sent as the bearer token."""
    verify_jwt_in_request(refresh=True)
    sessions.revoke_session(get_session(), get_current_login_session_id())
    return ""


@blueprint.post("/auth/forgot")
@public
@blueprint.input(ForgotPasswordRequest)
@blueprint.output({}, status_code=204)
def request_password_reset(json_data: ForgotPasswordRequest) -> str:
    """E-mail a reset code. The answer is the same for an unknown address."""
    password_reset.request_password_reset(get_session(), json_data.email, request.remote_addr)
    return ""


@blueprint.post("/auth/reset")
@public
@blueprint.input(ResetPasswordRequest)
@blueprint.output(AuthResponse)
def reset_password(json_data: ResetPasswordRequest) -> AuthResponse:
    """Set a new password with a reset code, revoke every session, and start a new one."""
    login_session = password_reset.reset_password(get_session(), json_data, request.remote_addr)
    return serialize_sign_in(get_session(), login_session)


@blueprint.get("/account")
@blueprint.output(Account)
def get_account() -> Account:
    """Return the member's own account."""
    return serialize_account(get_session(), get_current_user())


@blueprint.patch("/account")
@blueprint.input(UpdateAccountRequest)
@blueprint.output(Account)
def update_account(json_data: UpdateAccountRequest) -> Account:
    """Change the name, avatar, home or radius."""
    user = profile.update_account(get_session(), get_current_user(), json_data)
    return serialize_account(get_session(), user)


@blueprint.put("/account/password")
@blueprint.input(ChangePasswordRequest)
@blueprint.output({}, status_code=204)
def change_password(json_data: ChangePasswordRequest) -> str:
    """Change the password and revoke the member's other sessions."""
    credentials.change_password(
        get_session(),
        get_current_user(),
        json_data,
        login_session_id=get_current_login_session_id(),
        ip_address=request.remote_addr,
    )
    return ""


@blueprint.put("/account/push-token")
@blueprint.input(PushTokenRequest)
@blueprint.output({}, status_code=204)
def set_push_token(json_data: PushTokenRequest) -> str:
    """Store the device's push token with the current session."""
    sessions.set_push_token(get_session(), get_current_login_session_id(), json_data.token)
    return ""


@blueprint.get("/preferences")
@blueprint.output(PreferencesResponse)
def get_preferences() -> PreferencesResponse:
    """Return the member's language, theme and notification settings."""
    return PreferencesResponse.model_validate(get_current_user().preferences)


@blueprint.put("/preferences")
@blueprint.input(UpdatePreferencesRequest)
@blueprint.output(PreferencesResponse)
def update_preferences(json_data: UpdatePreferencesRequest) -> PreferencesResponse:
    """Store the given preferences."""
    preferences = profile.update_preferences(get_session(), get_current_user(), json_data)
    return PreferencesResponse.model_validate(preferences)


@blueprint.get("/contact")
@public
@blueprint.output(OperatorContact)
def get_operator_contact() -> OperatorContact:
    """Return the address at which the operator answers members."""
    return OperatorContact(email=get_dependencies().settings.operator_email)
