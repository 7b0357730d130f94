import pytest


@pytest.mark.parametrize(
    ("form", "expected_location"),
    [
        ({"id_token": "a.b.c", "state": "s1"}, "duskleaf://oauth#id_token=a.b.c&state=s1"),
        ({"error": "access_denied"}, "duskleaf://oauth#error=access_denied"),
        ({"state": "s1&id_token=x\r\n"}, "duskleaf://oauth#state=s1%26id_token%3Dx%0D%0A"),
        ({"state": "s1", "redirect_uri": "https://example.com"}, "duskleaf://oauth#state=s1"),
    ],
)
def test_callback_redirects_to_fixed_app_url(client, form, expected_location):
    response = client.post("/auth/oauth/callback", data=form, follow_redirects=False)

    assert (response.status_code, response.headers["Location"]) == (303, expected_location)
