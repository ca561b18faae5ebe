from apiflask import APIBlueprint
from flask import Response, request
from pydantic import ValidationError

from basta.account_deletion import service
from basta.account_deletion.page import render_page
from basta.accounts.authentication import get_current_user
from basta.accounts.schemas import LoginRequest
from basta.core.authentication import public
from basta.core.database import get_session
from basta.core.errors import ApiError

blueprint = APIBlueprint("account_deletion", __name__, template_folder="templates")

CREDENTIAL_ERROR_CODES = ("invalid_credentials", "too_many_sign_ins")


@blueprint.delete("/account")
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    """Erase the member's personal data and revoke their sessions."""
    service.delete_account(get_session(), get_current_user())
    return ""


@blueprint.get("/delete-account")
@public
@blueprint.doc(hide=True)
def show_deletion_page() -> Response:
    return render_page()


@blueprint.post("/delete-account")
@public
@blueprint.doc(hide=True)
def submit_deletion_page() -> Response:
    """The form carries the password and the server sets no cookie, so it needs no CSRF token."""
    try:
        form = LoginRequest.model_validate(request.form.to_dict())
        service.delete_account_with_password(get_session(), form, request.remote_addr)
    except ValidationError:
        return render_page(status_code=422)
    except ApiError as error:
        if error.code not in CREDENTIAL_ERROR_CODES:
            raise
        return render_page(status_code=error.status_code)
    return render_page(is_deleted=True)
