"""Trains the body parser on the views that make-views.ts wrote."""

import torch
from torch import Tensor

from shared.fit import fit
from shared.head import Head
from shared.views import UNKNOWN, View

HINTS = 14
OUTLINES = 2
# In the order of `Part` in the engine's body/parser/parts.ts.
CLASS_WEIGHTS = [0.8, 1.6, 1.5, 1.15, 1.0, 1.0, 1.1, 1.2, 1.6, 1.3]
UPPER = slice(3, 6)
NAME_WEIGHT = 0.4


class BodyHead(Head):
    def entropy(self, logits: Tensor, labels: Tensor) -> Tensor:
        """Calling a top a coat or a dress costs less than calling it anything else."""
        is_known = labels != UNKNOWN
        truth = labels * is_known
        chances = logits.permute(0, 2, 3, 1).softmax(3)
        exact = chances.gather(3, truth.unsqueeze(3)).squeeze(3)
        is_upper = (truth >= UPPER.start) & (truth < UPPER.stop)
        region = torch.where(is_upper, chances[..., UPPER].sum(3), exact)
        surprise = -torch.lerp((region + 1e-8).log(), (exact + 1e-8).log(), NAME_WEIGHT)
        weights = self.class_weights[truth] * is_known
        return (surprise * weights).sum() / weights.sum()


def vary(batch: View) -> View:
    """Changes that need no new embedding. They keep the head from leaning on any one input."""
    count = len(batch["hints"])
    batch["hints"][:, :OUTLINES] *= torch.rand(count, OUTLINES, 1, 1) > 0.25
    batch["hints"][:, OUTLINES:] *= torch.rand(count, HINTS - OUTLINES, 1, 1) > 0.1
    gain = (1 + 0.2 * torch.randn(count, 1, 1, 1)).clamp(0.5, 1.5)
    batch["colours"] = batch["colours"] * gain + 0.08 * torch.randn(count, 3, 1, 1)
    return batch


if __name__ == "__main__":
    fit(lambda: BodyHead(HINTS, CLASS_WEIGHTS), vary)
