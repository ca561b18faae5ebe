"""The web page that app stores require, for members who no longer have the app."""

from dataclasses import dataclass

from flask import Response, render_template, request

from basta.accounts.models import Language
from basta.core.dependencies import get_dependencies

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)


@dataclass(frozen=True)
class PageText:
    title: str
    introduction: str
    consequences: tuple[str, ...]
    email_label: str
    password_label: str
    submit_label: str
    contact: str
    wrong_credentials: str
    too_many_attempts: str
    deleted_title: str
    deleted_message: str


TEXTS: dict[Language, PageText] = {
    "en": PageText(
        title="Delete your Basta account",
        introduction="You can also do this in the app, under Profile. It can't be undone.",
        consequences=(
            "Your listings are taken down and your offers are cancelled.",
            "Your name, e-mail, location and photos are erased.",
            'Text you sent stays in the other person\'s chat, from "Deleted member".',
            "Reported text is kept for 90 days after the report is closed.",
        ),
        email_label="E-mail",
        password_label="Password",
        submit_label="Delete my account",
        contact="Forgot your password? Reset it in the app, or write to",
        wrong_credentials="The e-mail or password is wrong.",
        too_many_attempts="Too many wrong attempts. Try again in 15 minutes.",
        deleted_title="Your account is deleted",
        deleted_message="You are signed out on every device.",
    ),
    "ar": PageText(
        title="حذف حسابك في بسطة",
        introduction="يمكنك حذفه أيضًا من «حسابي» في التطبيق. لا يمكن التراجع عن الحذف.",
        consequences=(
            "تُزال إعلاناتك وتُلغى عروضك.",
            "يُمحى اسمك وبريدك وموقعك وصورك.",
            "تبقى رسائلك النصية عند من راسلتهم باسم «عضو محذوف».",
            "يُحفظ النص المُبلَّغ عنه ٩٠ يومًا بعد إغلاق البلاغ.",
        ),
        email_label="البريد الإلكتروني",
        password_label="كلمة المرور",
        submit_label="حذف حسابي",
        contact="نسيت كلمة المرور؟ أعد تعيينها من التطبيق، أو راسلنا على",
        wrong_credentials="البريد الإلكتروني أو كلمة المرور غير صحيحة.",
        too_many_attempts="محاولات خاطئة كثيرة. حاول بعد ربع ساعة.",
        deleted_title="تم حذف حسابك",
        deleted_message="سجّلنا خروجك من كل الأجهزة.",
    ),
}


def get_page_language() -> Language:
    """Prefer the `language` query parameter to the browser's Accept-Language header."""
    language = request.args.get("language") or request.accept_languages.best_match(TEXTS)
    return "ar" if language == "ar" else "en"


def render_page(*, is_deleted: bool = False, status_code: int = 200) -> Response:
    """A `status_code` other than 200 shows the form again, with the cause of the refusal."""
    language = get_page_language()
    html = render_template(
        "delete_account.html",
        language=language,
        text=TEXTS[language],
        is_deleted=is_deleted,
        status_code=status_code,
        email=request.form.get("email", ""),
        operator_email=get_dependencies().settings.operator_email,
    )
    return Response(html, status_code, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})
