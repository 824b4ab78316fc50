"""Shorthands for the report routes."""


def post_request(client, kind, target_id, **fields):
    return client.post(f"/ai/{kind}", json={"targetId": str(target_id), **fields})


def get_request(client, request_id):
    return client.get(f"/ai/requests/{request_id}").json


def run_request(client, kind, target_id, **fields):
    return get_request(client, post_request(client, kind, target_id, **fields).json["id"])


def get_latest_request(client, kind, target_id):
    query = {"kind": kind, "targetId": str(target_id)}
    return client.get("/ai/requests/latest", query_string=query).json["request"]


def get_use_count(client):
    return client.get("/account").json["aiUsesInPeriod"]
