from anyio import fail_after, to_process

from gable.core.errors import UnavailableError

RENDER_TIMEOUT_SECONDS = 240


def render_pdf(html: str) -> bytes:
    """Lay out `html` as a PDF. It holds the GIL for seconds, so call it in a worker process."""
    try:
        # WeasyPrint loads Pango on import, and the server must start without Pango.
        from weasyprint import HTML
        from weasyprint.urls import URLFetcher
    except OSError as error:
        raise UnavailableError(
            "pdf_unavailable", "PDFs cannot be made until Pango is installed on the server."
        ) from error

    document = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols={"data"}))
    pdf_bytes: bytes = document.write_pdf()
    return pdf_bytes


async def render_pdf_in_worker(html: str) -> bytes:
    try:
        with fail_after(RENDER_TIMEOUT_SECONDS):
            return await to_process.run_sync(render_pdf, html, cancellable=True)
    except TimeoutError as error:
        raise UnavailableError(
            "pdf_timeout",
            f"This PDF was not ready within the limit of {RENDER_TIMEOUT_SECONDS} seconds. "
            "Try again later.",
        ) from error
