"""Labels the real photos in FOLDER/real with FOLDER/head.pt, and adds the sure ones to train/.

The head's answer is first improved by what it was not trained to know: that like colours side by
side belong together, and that a garment is one piece.
"""

import json
import sys
from pathlib import Path

import numpy as np
import torch
import torch.nn.functional as F
from scipy import ndimage  # type: ignore[import-untyped]
from torch import Tensor

from garment.train import CHOICES, GarmentHead
from shared.views import INPUTS, UNKNOWN, read_view, stack, views_in

GROUND, INSIDE = 0, 5
# How many pixels away a pixel looks for neighbours, and how alike their colours must be.
REACHES = (1, 3, 7)
ALIKE = 0.25
ROUNDS = 5
PULL = 4.0
# A label counts from this probability up, and a photo when all but this share of it has one.
SURE = 0.75
MOST_UNSURE = 0.07
# The heat that a point needs within three pixels of its peak.
SURE_POINT = 0.6
# The points that tops and dresses, their cuffs, trousers and skirts have, in the contract's order.
UPPER, CUFFS, TROUSERS, SKIRT = [*range(7), 11, 12], [*range(7, 11)], range(9, 16), range(11, 15)


def smoothed(chance: Tensor, colours: Tensor) -> Tensor:
    """Mean-field rounds in which each pixel leans towards its neighbours of like colour."""
    steps = [(r * y, r * x) for r in REACHES for y in (-1, 0, 1) for x in (-1, 0, 1) if x or y]
    apart = torch.stack([(colours - colours.roll(step, (1, 2))).square().sum(0) for step in steps])
    weights = (-apart / (2 * ALIKE**2)).exp()
    weights = weights / (weights.sum(0) + 2)
    odds = chance.logit(0.01)
    for _ in range(ROUNDS):
        votes = torch.stack([(2 * chance - 1).roll(step, (0, 1)) for step in steps])
        chance = (odds + PULL * (weights * votes).sum(0)).sigmoid()
    return chance


def labels_of(parts: Tensor, colours: Tensor) -> Tensor | None:
    garment = smoothed(parts[1 : INSIDE + 1].sum(0), colours)
    pieces, count = ndimage.label((garment > 0.5).numpy())
    if count == 0:
        return None
    largest = pieces == 1 + np.bincount(pieces.flatten())[1:].argmax()
    is_stray = torch.from_numpy(~ndimage.binary_dilation(largest, iterations=3))
    garment = garment.masked_fill(is_stray & (garment > 0.5), 0)
    is_unsure = (garment - 0.5).abs() < SURE - 0.5
    if is_unsure.sum() > MOST_UNSURE * largest.sum():
        return None
    is_garment = torch.arange(len(parts)).le(INSIDE).logical_and(torch.arange(len(parts)) > GROUND)
    agreeing = (parts + 1e-6) * (is_garment.view(-1, 1, 1) == (garment > 0.5))
    share, labels = (agreeing / agreeing.sum(0)).max(0)
    return labels.masked_fill(is_unsure | (share < 0.6), UNKNOWN)


def points_of(heat: Tensor, kind: int, has_sleeves: bool) -> Tensor:
    points = torch.full((len(heat), 2), -1.0)
    rows, columns = heat.shape[1:]
    near = 49 * F.avg_pool2d(heat, 7, 1, 3)
    for k in [UPPER + CUFFS * has_sleeves, UPPER + CUFFS * has_sleeves, TROUSERS, SKIRT][kind]:
        y, x = divmod(int(heat[k].argmax()), columns)
        if near[k, y, x] > SURE_POINT:
            points[k] = torch.tensor([(x + 0.5) / columns, (y + 0.5) / rows])
    return points


def rewritten(file: Path, tensors: dict[str, Tensor]) -> bytearray:
    content = bytearray(file.read_bytes())
    start = 8 + int.from_bytes(content[:8], "little")
    header = json.loads(content[8:start])
    for name, values in tensors.items():
        first, last = header[name]["data_offsets"]
        content[start + first : start + last] = values.contiguous().numpy().tobytes()
    return content


@torch.no_grad()
def main(folder: Path) -> None:
    torch.set_num_threads(1)
    head = GarmentHead().eval()
    head.load_state_dict(torch.load(folder / "head.pt"))
    head.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    for file in views_in(folder / "real"):
        view = stack([read_view(file)])
        parts, heat, choices = (each[0] for each in head(*(view[name] for name in INPUTS)))
        kinds, sleeves, _ = (choices * view["choices"][0]).split(CHOICES)
        # A photo whose kind the head mistakes is likely on its side, or folded.
        labels = labels_of(parts, view["colours"][0]) if kinds.sum() > 0.1 else None
        target = folder / "train" / file.name
        target.unlink(missing_ok=True)
        if labels is not None:
            points = points_of(heat, int(kinds.argmax()), bool(sleeves.argmax()))
            target.write_bytes(rewritten(file, {"labels": labels.byte(), "points": points.half()}))


if __name__ == "__main__":
    main(Path(sys.argv[1]))
