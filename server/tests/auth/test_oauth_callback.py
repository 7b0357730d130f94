import pytest

IPHONE = "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)"
IPAD = "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)"
ANDROID = "Mozilla/5.0 (Linux; Android 10; K)"
ANDROID_DESKTOP_MODE = "Mozilla/5.0 (X11; Linux x86_64)"
INTENT_SUFFIX = "#Intent;scheme=duskleaf;package=app.duskleaf.journal;end"


def get_redirect_url(client, user_agent, form):
    response = client.post(
        "/auth/oauth/callback",
        data=form,
        headers={"User-Agent": user_agent},
        follow_redirects=False,
    )
    assert response.status_code == 303
    return response.headers["Location"]


@pytest.mark.parametrize(
    ("form", "expected_url"),
    [
        ({"id_token": "a.b.c", "state": "s1"}, "duskleaf://oauth#id_token=a.b.c&state=s1"),
        ({"error": "access_denied"}, "duskleaf://oauth#error=access_denied"),
        ({"state": "s1&id_token=x\r\n"}, "duskleaf://oauth#state=s1%26id_token%3Dx%0D%0A"),
        ({"state": "s1", "redirect_uri": "https://example.com"}, "duskleaf://oauth#state=s1"),
    ],
)
@pytest.mark.parametrize("user_agent", [IPHONE, IPAD])
def test_ios_is_redirected_to_fixed_app_url(client, user_agent, form, expected_url):
    assert get_redirect_url(client, user_agent, form) == expected_url


@pytest.mark.parametrize("user_agent", [ANDROID, ANDROID_DESKTOP_MODE, ""])
def test_other_browsers_are_redirected_to_package_bound_intent(client, user_agent):
    url = get_redirect_url(client, user_agent, {"id_token": "a.b.c"})

    assert url == f"intent://oauth?id_token=a.b.c{INTENT_SUFFIX}"


def test_state_cannot_change_the_package(client):
    url = get_redirect_url(client, ANDROID, {"state": "#Intent;package=x;end"})

    assert url == f"intent://oauth?state=%23Intent%3Bpackage%3Dx%3Bend{INTENT_SUFFIX}"
