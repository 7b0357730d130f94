from app.auth.schemas import Language
from app.mailer import Mail

SUBJECTS: dict[Language, str] = {
    "en": "Your Duskleaf sign-in code",
    "de": "Dein Anmeldecode für Duskleaf",
    "es": "Tu código de acceso a Duskleaf",
    "fr": "Ton code de connexion à Duskleaf",
}

BODIES: dict[Language, str] = {
    "en": (
        "Here is your code for signing in to Duskleaf:\n\n"
        "{code}\n\n"
        "Enter it in the app within {minutes} minutes. It works once, and it’s for you alone.\n\n"
        "If you didn’t ask for a code, you can ignore this message.\n"
    ),
    "de": (
        "Hier ist dein Code für die Anmeldung bei Duskleaf:\n\n"
        "{code}\n\n"
        "Gib ihn innerhalb von {minutes} Minuten in der App ein. "
        "Er gilt einmal und ist nur für dich bestimmt.\n\n"
        "Wenn du keinen Code angefordert hast, kannst du diese Nachricht ignorieren.\n"
    ),
    "es": (
        "Este es tu código para iniciar sesión en Duskleaf:\n\n"
        "{code}\n\n"
        "Escríbelo en la app en los próximos {minutes} minutos. "
        "Sirve una sola vez y es solo para ti.\n\n"
        "Si no has pedido ningún código, puedes ignorar este mensaje.\n"
    ),
    "fr": (
        "Voici ton code pour te connecter à Duskleaf\N{NO-BREAK SPACE}:\n\n"
        "{code}\n\n"
        "Saisis-le dans l’app d’ici {minutes} minutes. "
        "Il ne sert qu’une fois, garde-le pour toi.\n\n"
        "Si tu n’as pas demandé de code, tu peux ignorer ce message.\n"
    ),
}


def build_code_mail(recipient: str, language: Language, code: str, lifetime_minutes: int) -> Mail:
    body = BODIES[language].format(code=code, minutes=lifetime_minutes)
    return Mail(recipient, SUBJECTS[language], body)
