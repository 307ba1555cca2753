def summarize_entries(page):
    return [
        (entry["action"], entry["subjectName"], entry["subjectCount"]) for entry in page["entries"]
    ]


def test_entries_are_newest_first_with_one_for_each_batch(network):
    network.add_devices(3)
    network.patch(f"/groups/{network.add_group()}", {"name": "Eaves"})

    assert summarize_entries(network.get("/activity")) == [
        ("groupRenamed", "Eaves", 1),
        ("groupCreated", "Roofline", 1),
        ("deviceAdded", None, 3),
        ("networkCreated", "Front House", 1),
    ]


def test_entry_names_its_actor(network, join_network):
    member = join_network("member")
    member.account.patch("/me", {"displayName": "Sam"})

    member.add_effect()

    assert network.get("/activity")["entries"][0]["actorName"] == "Sam"


def test_new_entries_do_not_shift_later_pages(network):
    network.add_group()
    first_page = network.get("/activity?limit=1")

    network.add_effect()

    last_page = network.get(f"/activity?limit=1&cursor={first_page['cursor']}")
    assert summarize_entries(last_page) == [("networkCreated", "Front House", 1)]
    assert last_page["cursor"] is None
