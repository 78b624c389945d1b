"""Trains the body parser on the views that make-views.ts wrote."""

import torch

from shared.fit import fit
from shared.head import Head
from shared.views import View

HINTS = 14
OUTLINES = 2
# In the order of `Part` in the engine's body/parser/parts.ts.
CLASS_WEIGHTS = [0.7, 1.5, 1.6, 1.1, 1.0, 1.0, 1.1, 1.3, 1.3, 1.3]


def vary(batch: View) -> View:
    """Changes that need no new embedding. They keep the head from leaning on any one input."""
    count = len(batch["hints"])
    batch["hints"][:, :OUTLINES] *= torch.rand(count, OUTLINES, 1, 1) > 0.25
    batch["hints"][:, OUTLINES:] *= torch.rand(count, HINTS - OUTLINES, 1, 1) > 0.1
    gain = (1 + 0.2 * torch.randn(count, 1, 1, 1)).clamp(0.5, 1.5)
    batch["colours"] = batch["colours"] * gain + 0.08 * torch.randn(count, 3, 1, 1)
    return batch


if __name__ == "__main__":
    fit(lambda: Head(HINTS, CLASS_WEIGHTS), vary)
