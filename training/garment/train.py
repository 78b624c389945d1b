"""Trains the garment head: each pixel's part, and the garment's points and cut."""

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from shared.fit import fit
from shared.head import QUARTER_WIDTH, WIDTH, Head
from shared.views import INPUTS, UNKNOWN, View

# Ground, body, left limb, right limb, hood, inside, prop, second garment.
PART_WEIGHTS = [1.0, 1.0, 1.2, 1.2, 1.5, 1.8, 1.8, 1.2]
POINTS = 16
# How many kinds, sleeves and lengths there are.
CHOICES = [4, 4, 6]
# A pixel beside another part counts this many times more, or straps and gaps would be passed over.
EDGE_WEIGHT = 4.0
# In pixels of a heat map.
POINT_SPREAD = 1.2


class GarmentHead(Head):
    OUTPUTS = ("probabilities", "points", "choices")

    def __init__(self) -> None:
        super().__init__(hints=2, class_weights=PART_WEIGHTS)
        self.to_rough_points = nn.Conv2d(WIDTH, 4 * POINTS, 1)
        self.to_fine_points = nn.Conv2d(QUARTER_WIDTH, POINTS, 1)
        self.to_evidence = nn.Conv2d(WIDTH, WIDTH, 1)
        self.to_choices = nn.Linear(2 * WIDTH, sum(CHOICES))

    def heat(self, cells: Tensor, quarter: Tensor) -> Tensor:
        rough = F.pixel_shuffle(self.to_rough_points(cells), 2)
        heat: Tensor = F.interpolate(rough, scale_factor=2.0, mode="bilinear")
        heat = heat + self.to_fine_points(quarter)
        return heat.flatten(2).log_softmax(2).view_as(heat)

    def choices(self, cells: Tensor) -> list[Tensor]:
        evidence = F.relu(self.to_evidence(cells))
        logits = self.to_choices(torch.cat([evidence.mean((2, 3)), evidence.amax((2, 3))], 1))
        return [each.log_softmax(1) for each in logits.split(CHOICES, 1)]

    def forward(self, *inputs: Tensor) -> tuple[Tensor, ...]:
        cells, quarter = self.features(*inputs)
        return (
            self.logits(quarter).softmax(1),
            self.heat(cells, quarter).exp(),
            torch.cat(self.choices(cells), 1).exp(),
        )

    def label_loss(self, cells: Tensor, quarter: Tensor, labels: Tensor) -> Tensor:
        edges = (labels != labels.roll(1, 1)) | (labels != labels.roll(1, 2))
        edges = edges | edges.roll((-1, -1), (1, 2))
        logits = self.logits(quarter).permute(0, 2, 3, 1)
        losses = F.cross_entropy(
            logits.flatten(0, 2),
            labels.flatten(),
            self.class_weights,
            ignore_index=UNKNOWN,
            reduction="none",
        )
        rough = F.cross_entropy(self.to_rough(cells), labels[:, 4::8, 4::8], ignore_index=UNKNOWN)
        return (losses * (1 + EDGE_WEIGHT * edges.flatten())).mean() + 0.2 * rough

    def loss(self, batch: View) -> Tensor:
        cells, quarter = self.features(*(batch[name] for name in INPUTS))
        right = torch.split(batch["choices"], CHOICES, 1)
        wrong_choice = torch.stack(
            [
                -(chances - 99 * (1 - allowed)).logsumexp(1).mean()
                for chances, allowed in zip(self.choices(cells), right, strict=True)
            ]
        ).sum()
        return (
            self.label_loss(cells, quarter, batch["labels"])
            + 0.12 * point_loss(self.heat(cells, quarter), batch["points"].view(-1, POINTS, 2))
            + 0.05 * wrong_choice
        )


def point_loss(heat: Tensor, points: Tensor) -> Tensor:
    """Cross-entropy with a small blob at each known point. One past the frame is at its edge."""

    def blob(shares: Tensor, count: int) -> Tensor:
        apart = torch.arange(count) + 0.5 - count * shares.clamp(0, 1).unsqueeze(2)
        return (-0.5 * (apart / POINT_SPREAD) ** 2).softmax(2)

    across, down = blob(points[..., 0], heat.shape[3]), blob(points[..., 1], heat.shape[2])
    entropy = -(heat * down.unsqueeze(3) * across.unsqueeze(2)).sum((2, 3))
    is_known = points[..., 0] > -1
    return (entropy * is_known).sum() / (0.7 * is_known.numel())


if __name__ == "__main__":
    fit(GarmentHead)
