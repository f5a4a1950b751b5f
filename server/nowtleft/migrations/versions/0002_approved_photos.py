"""Keep a vendor's approved photos while a change is reviewed"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("verification_photos", sa.Column("approved_position", sa.Integer()))
    op.alter_column("verification_photos", "position", nullable=True)
    op.execute(
        "UPDATE verification_photos SET approved_position = position "
        "WHERE vendor_id IN (SELECT id FROM vendors WHERE verification_status = 'approved')"
    )


def downgrade() -> None:
    # A photo that is only in the approved set follows the submitted ones, of which 10 can exist.
    op.execute(
        "UPDATE verification_photos SET position = 10 + approved_position WHERE position IS NULL"
    )
    op.alter_column("verification_photos", "position", nullable=False)
    op.drop_column("verification_photos", "approved_position")
