import pytest


@pytest.fixture(autouse=True)
def build_console(tmp_path, change_settings):
    directory = tmp_path / "dist"
    (directory / "assets").mkdir(parents=True)
    (directory / "index.html").write_text("<title>Console</title>")
    (directory / "assets" / "index-1a2b.js").write_text("export {};")
    (tmp_path / "private.txt").write_text("private")
    change_settings(console_directory=directory)


@pytest.mark.parametrize("path", ["/console/", "/console/networks/1/devices"])
def test_client_routes_get_the_page_with_security_headers(anonymous, path):
    response = anonymous.send("GET", path)

    assert response.text == "<title>Console</title>"
    assert "frame-ancestors 'none'" in response.headers["Content-Security-Policy"]
    assert response.cache_control.no_cache


def test_hashed_assets_are_cached(anonymous):
    assert anonymous.send("GET", "/console/assets/index-1a2b.js").cache_control.max_age > 86_400


@pytest.mark.parametrize(
    "path", ["assets/missing.js", "../private.txt", "%2e%2e/private.txt", "a%00.js"]
)
def test_only_built_files_are_served(anonymous, path):
    assert anonymous.send("GET", f"/console/{path}").status_code == 404
