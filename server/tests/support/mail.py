class RecordingMailer:
    def __init__(self):
        self.emails = []

    def send_email(self, email):
        self.emails.append(email)
