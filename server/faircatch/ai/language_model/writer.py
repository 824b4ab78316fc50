"""Requests a report from a chat-completions endpoint."""

from dataclasses import dataclass

import orjson
from pydantic import BaseModel, Field, SecretStr, ValidationError
from requests import Request

from faircatch.ai.errors import FailureCode, ReportError
from faircatch.ai.facts.types import Facts
from faircatch.ai.language_model.output import InvalidOutputError, parse_report
from faircatch.ai.language_model.prompt import build_instructions, serialize_facts
from faircatch.ai.report import Report
from faircatch.providers.errors import ProviderUnavailableError
from faircatch.providers.http import Deadline, send_request


class Message(BaseModel):
    content: str | None = None


class Choice(BaseModel):
    message: Message


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


@dataclass(frozen=True)
class LanguageModelWriter:
    # The URL to which `/chat/completions` is appended.
    base_url: str
    model: str
    api_key: SecretStr | None = None
    timeout_seconds: float = 45

    def write_report(self, facts: Facts) -> Report:
        document, vocabulary = serialize_facts(facts)
        instructions, facts_json = build_instructions(facts), orjson.dumps(document).decode()
        try:
            return parse_report(self._request_content(instructions, facts_json), facts, vocabulary)
        except InvalidOutputError as error:
            instructions += f"\nAn earlier reply was rejected. {error}"
        try:
            return parse_report(self._request_content(instructions, facts_json), facts, vocabulary)
        except InvalidOutputError as error:
            raise ReportError(FailureCode.INVALID_OUTPUT, str(error)) from error

    def _request_content(self, instructions: str, facts_json: str) -> str:
        headers = {"Content-Type": "application/json"}
        if self.api_key:
            headers["Authorization"] = f"Bearer {self.api_key.get_secret_value()}"
        body = {
            "model": self.model,
            "messages": [
                {"role": "system", "content": instructions},
                {"role": "user", "content": facts_json},
            ],
            "response_format": {"type": "json_object"},
        }
        url = f"{self.base_url.rstrip('/')}/chat/completions"
        request = Request("POST", url, headers, data=orjson.dumps(body))
        try:
            response = send_request(request, Deadline.after(self.timeout_seconds))
            completion = Completion.model_validate(response.parse_json())
        except (ProviderUnavailableError, ValidationError) as error:
            message = "The endpoint returned no chat completion."
            raise ReportError(FailureCode.WRITER_UNAVAILABLE, message) from error
        return completion.choices[0].message.content or ""
