from pydantic import HttpUrl, ValidationError


def normalize_website(text: str) -> str:
    """Returns an absolute http or https URL. Text without a scheme gets https."""
    if not text:
        return text
    try:
        url = HttpUrl(text if "://" in text else f"https://{text}")
    except ValidationError as error:
        raise ValueError("must be an http or https URL") from error
    if url.username or url.password or "." not in (url.host or "").strip("."):
        raise ValueError("must have a domain name and no credentials")
    return str(url)


def derive_website_key(website: str | None) -> str | None:
    """Equal for two spellings of one address. The path tells a marketplace's sellers apart."""
    if not website:
        return None
    url = HttpUrl(website)
    return f"{url.host}{url.path}".removeprefix("www.").rstrip("/").lower()
