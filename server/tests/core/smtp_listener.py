from email import message_from_bytes, policy


class SmtpListener:
    """Speaks enough SMTP to record what a client sends. A test can replace any of `replies`."""

    def __init__(self):
        self.port = None
        self.commands = []
        self.messages = []
        self.replies = {
            "EHLO": "250-localhost\r\n250 AUTH PLAIN",
            "AUTH": "235 Authenticated",
            "MAIL": "250 OK",
            "RCPT": "250 OK",
            "DATA": "250 Queued",
            "RSET": "250 OK",
            "QUIT": "221 Closing",
        }

    async def handle_connection(self, reader, writer):
        writer.write(b"220 localhost\r\n")
        async for line in reader:
            command = line.decode().strip()
            self.commands.append(command)
            verb = command[:4].upper()
            if verb == "DATA":
                writer.write(b"354 Continue\r\n")
                content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                self.messages.append(message_from_bytes(content, policy=policy.default))
            writer.write(f"{self.replies[verb]}\r\n".encode())
        writer.close()
