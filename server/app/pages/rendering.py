from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Header
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from app.dependencies import Context
from app.settings import Settings
from app.translations import TRANSLATIONS, Language, select_language

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; script-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}

templates = Environment(
    loader=PackageLoader("app.pages"), autoescape=True, undefined=StrictUndefined
)


@dataclass(frozen=True)
class PageRenderer:
    settings: Settings
    language: Language

    def render_page(self, name: str, status_code: int = 200, **variables: object) -> HTMLResponse:
        content = templates.get_template(f"{name}.html.jinja").render(
            variables,
            language=self.language,
            translations=TRANSLATIONS,
            texts=TRANSLATIONS[self.language],
            operator_name=self.settings.operator_name,
            operator_email=self.settings.operator_email,
        )
        return HTMLResponse(content, status_code, PAGE_HEADERS)


async def create_renderer(
    context: Context, lang: str = "", accept_language: Annotated[str, Header()] = ""
) -> PageRenderer:
    return PageRenderer(context.settings, select_language(lang or accept_language))


Renderer = Annotated[PageRenderer, Depends(create_renderer)]
