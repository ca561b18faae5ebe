"""A suspended member cannot sign in, so the notice goes by e-mail. It quotes no member's text."""

from basta.accounts.models import Language
from basta.core.mail import Email

SUSPENDED_TEXTS: dict[Language, tuple[str, str]] = {
    "en": (
        "Your Basta account is suspended",
        "A moderator suspended your account after a report that it broke the community rules. "
        "You can't sign in, and your listings are hidden.\n\n"
        "If you think this is a mistake, write to {operator_email}\n",
    ),
    "ar": (
        "تم إيقاف حسابك في بسطة",
        "أوقف أحد المشرفين حسابك بعد بلاغ عن مخالفة قواعد المجتمع. "
        "لا يمكنك تسجيل الدخول، وإعلاناتك مخفية.\n\n"
        "إن رأيت في ذلك خطأ فراسلنا على {operator_email}\n",
    ),
}
LIFTED_TEXTS: dict[Language, tuple[str, str]] = {
    "en": (
        "Your Basta account is active again",
        "Your suspension was lifted. You can sign in, and your listings are visible again.\n",
    ),
    "ar": (
        "أُعيد تفعيل حسابك في بسطة",
        "رُفع الإيقاف عن حسابك. يمكنك تسجيل الدخول، وعادت إعلاناتك للظهور.\n",
    ),
}


def build_suspension_email(
    recipient: str, language: Language, operator_email: str, *, is_suspended: bool
) -> Email:
    subject, body = (SUSPENDED_TEXTS if is_suspended else LIFTED_TEXTS)[language]
    return Email(recipient, subject, body.format(operator_email=operator_email))
