"""The outcome of an import, in the words that staff read in the admin."""

from dataclasses import dataclass, field

from sources.errors import (
    SourceConnectionError,
    SourceError,
    SourceFormatError,
    SourceStatusError,
    SourceTimeoutError,
)

MAX_LISTED_PROBLEM_COUNT = 10


@dataclass
class ImportReport:
    created_count: int = 0
    updated_count: int = 0
    problems: list[str] = field(default_factory=list)

    def format_text(self) -> str:
        distinct_problems = list(dict.fromkeys(self.problems))
        lines = [f"新しい記事 {self.created_count} 件、更新 {self.updated_count} 件"]
        lines += distinct_problems[:MAX_LISTED_PROBLEM_COUNT]
        if len(distinct_problems) > MAX_LISTED_PROBLEM_COUNT:
            lines.append(f"ほか {len(distinct_problems) - MAX_LISTED_PROBLEM_COUNT} 件")
        return "\n".join(lines)


def describe_source_error(error: SourceError) -> str:
    match error:
        case SourceStatusError() if 300 <= error.status_code < 400:
            return "別の URL へ転送されています。転送先は読み込みません。"
        case SourceStatusError():
            return f"提携先がエラー（HTTP {error.status_code}）を返しました。"
        case SourceTimeoutError():
            return "時間内に応答がありませんでした。"
        case SourceConnectionError():
            return "提携先に接続できませんでした。"
        case SourceFormatError():
            return f"内容が壊れているか、大きすぎます（{error}）。"
    return str(error)
