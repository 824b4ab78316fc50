"""Passes the Yahoo callback's deep link to the browser preview, which cannot open such links."""

from flask import Response, render_template_string

from faircatch.leagues.yahoo.service import APP_LINK

# The preview's port varies, so the target origin is "*". The link is useless without the access
# token of the user who started the sign-in.
RELAY_PAGE_TEMPLATE = """<!doctype html>
<title>Returning to Fair Catch</title>
<script>
  const link = {{ link | tojson }};
  if (window.opener) {
    window.opener.postMessage(link, "*");
    window.close();
  } else {
    window.location.replace(link);
  }
</script>
"""


def relay_app_link(response: Response) -> Response:
    """Replace a redirect to the app with a page that posts the link to the opener window."""
    if not (response.location or "").startswith(APP_LINK):
        return response
    return Response(render_template_string(RELAY_PAGE_TEMPLATE, link=response.location))
