"""Runs the API under gevent against moto, an S3 simulator."""

import boto3
import pytest
import requests
from moto.server import ThreadedMotoServer

from tests.factories import create_dish
from tests.images import create_image_bytes

BUCKET_NAME = "photos"
CREDENTIAL = "simulator"
MISSING_PHOTO_PATH = "/photos/dishes/00000000-0000-0000-0000-000000000000.jpg"


@pytest.fixture(scope="module")
def endpoint_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield f"http://{host}:{port}"
    server.stop()


@pytest.fixture(scope="module")
def api(run_api, endpoint_url):
    with run_api(
        PHOTO_STORAGE_URL=f"s3://{BUCKET_NAME}/production",
        AWS_ENDPOINT_URL=endpoint_url,
        AWS_ACCESS_KEY_ID=CREDENTIAL,
        AWS_SECRET_ACCESS_KEY=CREDENTIAL,
        AWS_EC2_METADATA_DISABLED="true",
    ) as api:
        yield api


@pytest.fixture
def s3(endpoint_url):
    yield boto3.resource(
        "s3",
        "us-east-1",
        endpoint_url=endpoint_url,
        aws_access_key_id=CREDENTIAL,
        aws_secret_access_key=CREDENTIAL,
    )
    requests.post(f"{endpoint_url}/moto-api/reset").raise_for_status()


@pytest.fixture
def bucket(s3):
    return s3.create_bucket(Bucket=BUCKET_NAME)


@pytest.fixture
def upload_photo(api, vendor, vendor_client):
    """Return a function that sets the photo of one dish."""
    url = f"{api.url}/dishes/{create_dish(vendor).id}/photo"
    headers = {"Authorization": f"Bearer {vendor_client.token}"}
    return lambda: requests.put(url, files={"photo": create_image_bytes()}, headers=headers)


def get_file_name(response):
    return response.json()["photoUrl"].rpartition("/")[2]


def test_missing_bucket_is_not_created(s3, upload_photo):
    response = upload_photo()

    assert (response.status_code, list(s3.buckets.all())) == (500, [])


def test_photo_is_served_from_the_bucket(api, bucket, upload_photo):
    file_name = get_file_name(upload_photo())

    response = requests.get(f"{api.url}/photos/dishes/{file_name}")

    assert response.content == bucket.Object(f"production/dishes/{file_name}").get()["Body"].read()


def test_replaced_photo_is_removed_from_the_bucket(bucket, upload_photo):
    upload_photo()

    file_name = get_file_name(upload_photo())

    assert [item.key for item in bucket.objects.all()] == [f"production/dishes/{file_name}"]


def test_missing_photo_is_not_found(api, bucket):
    assert requests.get(api.url + MISSING_PHOTO_PATH).status_code == 404
