"""Reads the views that save-view.ts writes, and deals them out in batches."""

import json
import random
from collections.abc import Iterator
from pathlib import Path

import torch
from torch import Tensor

INPUTS = ("deep", "middle", "shallow", "colours", "hints")
UNKNOWN = 255

View = dict[str, Tensor]


def views_in(folder: Path) -> list[Path]:
    return sorted(folder.glob("*.safetensors"))


def read_view(file: Path) -> View:
    content = bytearray(file.read_bytes())
    start = 8 + int.from_bytes(content[:8], "little")
    view = {}
    for name, entry in json.loads(content[8:start]).items():
        first, last = entry["data_offsets"]
        dtype = torch.float16 if entry["dtype"] == "F16" else torch.uint8
        values = torch.frombuffer(memoryview(content)[start + first : start + last], dtype=dtype)
        view[name] = values.reshape(entry["shape"])
    return view


def stack(views: list[View]) -> View:
    batch = {name: torch.stack([view[name] for view in views]) for name in views[0]}
    for name, values in batch.items():
        layout = torch.channels_last if values.dim() == 4 else torch.contiguous_format
        batch[name] = values.to(
            torch.long if name == "labels" else torch.float, memory_format=layout
        )
    return batch


def batches(folder: Path, size: int) -> Iterator[View]:
    """Endless batches, each of one shape. Every pass takes in the views written since the last."""
    waiting: dict[torch.Size, list[View]] = {}
    while True:
        files = views_in(folder)
        if not files:
            raise SystemExit(f"{folder} holds no views.")
        for file in random.sample(files, len(files)):
            view = read_view(file)
            alike = waiting.setdefault(view["labels"].shape, [])
            alike.append(view)
            if len(alike) == size:
                yield stack(alike)
                alike.clear()
