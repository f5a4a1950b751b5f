from functools import partial

import pytest

from nowtleft.chat.service import erase_vendor_chats
from nowtleft.database import transaction
from tests.clients import run_concurrently
from tests.order_actions import get_error, get_order, post_cancel, post_message


def emit_send(vendor_socket, order, **overrides):
    payload = {"orderId": order["id"], "clientId": "reply-1", "body": "It's ready"}
    return vendor_socket.emit("chat:send", payload | overrides)


def get_page(vendor_client, order, **query):
    return vendor_client.get(f"/orders/{order['id']}/messages", query_string=query).json


def get_read_flags(vendor_client, order):
    return [bool(message["readAt"]) for message in get_page(vendor_client, order)["items"]]


def test_vendor_message_reaches_every_participant(order, vendor_socket, platform_socket):
    message = emit_send(vendor_socket, order)["data"]

    assert (message["senderRole"], message["body"]) == ("vendor", "It's ready")
    assert vendor_socket.get_payloads("chat:message") == [message]
    assert platform_socket.get_payloads("chat:message") == [message]


def test_replayed_message_is_delivered_once(order, vendor_socket, platform_socket):
    first_result = emit_send(vendor_socket, order)

    assert emit_send(vendor_socket, order, body="Edited") == first_result
    assert len(platform_socket.get_payloads("chat:message")) == 1


def test_http_replay_of_a_socket_message_is_the_same_message(order, vendor_socket, vendor_client):
    message = emit_send(vendor_socket, order)["data"]

    response = vendor_client.post(
        f"/orders/{order['id']}/messages", json={"clientId": "reply-1", "body": "It's ready"}
    )

    assert response.json == message


def test_senders_may_use_the_same_client_id(platform_client, vendor_socket, order):
    post_message(platform_client, order, clientId="1")

    assert emit_send(vendor_socket, order, clientId="1")["data"]["sequence"] == 2


def test_concurrent_messages_and_retries_get_gapless_sequences(
    platform_client, vendor_client, order
):
    sends = [partial(post_message, platform_client, order, clientId=name) for name in "aabbccdd"]

    run_concurrently(sends)

    sequences = [message["sequence"] for message in get_page(vendor_client, order)["items"]]
    assert sequences == [1, 2, 3, 4]
    assert get_order(vendor_client, order)["unreadMessageCount"] == 4


def test_history_pages_backwards_in_thread_order(vendor_socket, vendor_client, order):
    for body in "abc":
        emit_send(vendor_socket, order, clientId=body, body=body)

    latest_page = get_page(vendor_client, order, limit=2)
    earlier_page = get_page(vendor_client, order, limit=2, cursor=latest_page["nextCursor"])

    bodies = [message["body"] for message in earlier_page["items"] + latest_page["items"]]
    assert bodies == ["a", "b", "c"]


def test_incoming_message_is_summarised_on_the_order(
    platform_client, vendor_client, order, vendor_socket
):
    message = post_message(platform_client, order).json

    (event,) = vendor_socket.get_payloads("order:update")
    assert event == get_order(vendor_client, order)
    assert event["unreadMessageCount"] == 1
    assert event["lastIncomingMessage"] == {
        "id": message["id"],
        "senderRole": "customer",
        "body": "On my way",
        "sentAt": "2027-01-13T20:00:00+00:00",
    }


def test_order_without_messages_has_no_preview(vendor_client, order):
    assert get_order(vendor_client, order)["lastIncomingMessage"] is None


def test_sending_marks_the_order_seen(vendor_socket, vendor_client, order):
    emit_send(vendor_socket, order)

    assert not get_order(vendor_client, order)["isPlacementUnseen"]


def test_vendor_reads_incoming_messages_up_to_a_sequence(
    platform_client, vendor_client, vendor_socket, order
):
    emit_send(vendor_socket, order)
    post_message(platform_client, order, clientId="1")
    post_message(platform_client, order, clientId="2")

    vendor_socket.emit("chat:read", {"orderId": order["id"], "upToSequence": 2})

    assert get_read_flags(vendor_client, order) == [False, True, False]
    assert get_order(vendor_client, order)["unreadMessageCount"] == 1


def test_null_sequence_reads_every_incoming_message(platform_client, vendor_client, order):
    post_message(platform_client, order)

    vendor_client.post(f"/orders/{order['id']}/messages/read", json={"upToSequence": None})

    assert get_read_flags(vendor_client, order) == [True]


def test_platform_gets_one_receipt_for_a_repeated_read(
    platform_client, vendor_client, platform_socket, order
):
    post_message(platform_client, order)

    for _ in range(2):
        vendor_client.post(f"/orders/{order['id']}/messages/read")

    (receipt,) = platform_socket.get_payloads("chat:read")
    assert (receipt["readerRole"], receipt["upToSequence"]) == ("vendor", 1)


def test_customer_reads_only_the_vendors_messages(
    platform_client, vendor_client, vendor_socket, order
):
    emit_send(vendor_socket, order)
    post_message(platform_client, order)

    platform_client.post(
        f"/platform/orders/{order['id']}/messages/read", json={"readerRole": "customer"}
    )

    assert get_read_flags(vendor_client, order) == [True, False]
    assert vendor_socket.get_payloads("chat:read")[0]["readerRole"] == "customer"


@pytest.mark.parametrize("body", ["🍛" * 1000, "<b>Pie</b>\nO'Neill’s"], ids=["longest", "markup"])
def test_body_is_stored_as_typed(vendor_socket, order, body):
    assert emit_send(vendor_socket, order, body=body)["data"]["body"] == body


@pytest.mark.parametrize("body", ["a" * 1001, "  ", "a\x00", None], ids=range(4))
def test_invalid_body_is_a_field_error(vendor_socket, order, body):
    result = emit_send(vendor_socket, order, body=body)

    assert (result["status"], list(result["error"]["fields"])) == (422, ["body"])


def test_platform_cannot_write_as_the_vendor(platform_client, order):
    assert post_message(platform_client, order, senderRole="vendor").status_code == 422


def test_rider_can_chat_about_a_delivery(platform_client, delivery_order):
    assert post_message(platform_client, delivery_order, senderRole="rider").status_code == 201


def test_rider_cannot_chat_about_a_collection(platform_client, order):
    response = post_message(platform_client, order, senderRole="rider")

    assert get_error(response) == (409, "wrong_fulfilment")


def test_chat_closes_24_hours_after_the_order_ends(platform_client, vendor_client, order, clock):
    closes_at = post_cancel(vendor_client, order).json["chatClosesAt"]
    clock.set("2027-01-14T19:59:59Z")
    assert post_message(platform_client, order, clientId="1").status_code == 201

    clock.set(closes_at)

    assert get_error(post_message(platform_client, order, clientId="2")) == (409, "chat_closed")


def test_delivered_message_can_be_replayed_after_chat_closes(
    vendor_socket, vendor_client, order, clock
):
    first_result = emit_send(vendor_socket, order)
    post_cancel(vendor_client, order)
    clock.advance(days=2)

    assert emit_send(vendor_socket, order) == first_result


def test_erasing_chats_removes_messages_and_the_preview(
    vendor, vendor_client, platform_client, order
):
    post_message(platform_client, order)

    with transaction():
        erase_vendor_chats(vendor.id)

    assert get_page(vendor_client, order)["items"] == []
    assert get_order(vendor_client, order)["lastIncomingMessage"] is None
