from base64 import b64encode
from hashlib import sha256
from unicodedata import normalize

import bcrypt
from anyio import to_thread


def digest_password(password: str) -> bytes:
    """bcrypt refuses more than 72 bytes; hashing first makes every character count.

    NFC makes an accented letter equal however the keyboard composed it.
    """
    return b64encode(sha256(normalize("NFC", password).encode()).digest())


async def hash_password(password: str) -> str:
    password_hash = await to_thread.run_sync(
        bcrypt.hashpw, digest_password(password), bcrypt.gensalt()
    )
    return password_hash.decode()


async def verify_password(password: str, password_hash: str) -> bool:
    return await to_thread.run_sync(
        bcrypt.checkpw, digest_password(password), password_hash.encode()
    )
