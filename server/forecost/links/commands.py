import click
from cryptography.fernet import InvalidToken
from flask.cli import with_appcontext
from sqlalchemy import select, update

from forecost.command_errors import report_command_errors
from forecost.extensions import db
from forecost.links.encryption import create_cipher
from forecost.links.models import InsuranceLink


@click.command("reencrypt")
@with_appcontext
@report_command_errors()
def reencrypt_grants() -> None:
    """Encrypt the tokens of every link with the first key of TOKEN_ENCRYPTION_KEYS."""
    cipher = create_cipher()
    rows = db.session.execute(select(InsuranceLink.id, InsuranceLink.encrypted_grant)).all()
    unreadable_count = 0
    for link_id, encrypted_grant in rows:
        try:
            rotated_grant = cipher.rotate(encrypted_grant)
        except InvalidToken:
            unreadable_count += 1
            continue
        # The second condition keeps tokens that a request has refreshed in the meantime.
        db.session.execute(
            update(InsuranceLink)
            .filter_by(id=link_id, encrypted_grant=encrypted_grant)
            .values(encrypted_grant=rotated_grant)
        )
        db.session.commit()
    click.echo(f"Re-encrypted {len(rows) - unreadable_count} of {len(rows)} links.")
    if unreadable_count:
        raise click.ClickException("TOKEN_ENCRYPTION_KEYS lacks the key of the remaining links.")
