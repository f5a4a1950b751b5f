"""Staff share a signed-in phone, so sensitive actions need the password or a fresh code."""

from dataclasses import dataclass
from uuid import UUID

from nowtleft.auth.codes import check_code, consume_code
from nowtleft.auth.passwords import attempt_password
from nowtleft.errors import FieldError
from nowtleft.vendors.models import Vendor


@dataclass(frozen=True)
class IdentityProof:
    code_id: UUID | None = None

    def consume(self) -> None:
        """Call this in the transaction of the action that the proof authorises."""
        if self.code_id:
            consume_code(self.code_id)


def reauthenticate(
    vendor: Vendor, current_password: str | None = None, code: str | None = None
) -> IdentityProof:
    """Call this outside a transaction. A refusal is a 422, since a 401 signs the phone out."""
    if code:
        return IdentityProof(check_code(vendor.email, code))
    if not vendor.has_password:
        raise FieldError("code", "Ask for an email code to confirm it's you.")
    if not current_password:
        raise FieldError("currentPassword", "Enter your password to confirm it's you.")
    if not attempt_password(vendor.email, vendor.password_hash, current_password):
        raise FieldError("currentPassword", "That password isn't right.")
    return IdentityProof()
