"""The password reset e-mail. It holds no member-written text, since addresses are unverified."""

from dataclasses import dataclass

from flask import render_template

from basta.accounts.models import Language
from basta.core.mail import Email


@dataclass(frozen=True)
class ResetEmailText:
    subject: str
    instruction: str
    disclaimer: str


TEXTS: dict[Language, ResetEmailText] = {
    "en": ResetEmailText(
        subject="Your Basta password reset code",
        instruction="Type this code in Basta to choose a new password. It works for 10 minutes.",
        disclaimer="If you didn't ask for it, ignore this e-mail. Your password stays the same.",
    ),
    "ar": ResetEmailText(
        subject="رمز إعادة تعيين كلمة المرور في بسطة",
        instruction="اكتب هذا الرمز في تطبيق بسطة لتختار كلمة مرور جديدة. الرمز صالح لعشر دقائق.",
        disclaimer="إن لم تطلب هذا الرمز فتجاهل الرسالة، وستبقى كلمة مرورك كما هي.",
    ),
}


def build_reset_email(recipient: str, language: Language, code: str) -> Email:
    text = TEXTS[language]
    return Email(
        recipient=recipient,
        subject=text.subject,
        body=f"{text.instruction}\n\n{code}\n\n{text.disclaimer}\n",
        html=render_template("reset_email.html", language=language, text=text, code=code),
    )
