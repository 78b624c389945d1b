"""The small network that labels pixels from MobileSAM's embedding."""

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from shared.views import INPUTS, UNKNOWN, View

WIDTH = 128
ATTENTION_HEADS = 4
EIGHTH_WIDTH = 48
QUARTER_WIDTH = 24


class PixelNorm(nn.LayerNorm):
    def forward(self, input: Tensor) -> Tensor:
        return super().forward(input.permute(0, 2, 3, 1)).permute(0, 3, 1, 2)


class Standardise(nn.Module):
    """Brings each of the encoder's planes to one scale, and drops some while training."""

    mean: Tensor
    gain: Tensor

    def __init__(self, planes: int) -> None:
        super().__init__()
        self.register_buffer("mean", torch.zeros(1, planes, 1, 1))
        self.register_buffer("gain", torch.ones(1, planes, 1, 1))

    def fit(self, examples: list[Tensor]) -> None:
        values = torch.cat([each.float().flatten(1) for each in examples], 1)
        self.mean.copy_(values.mean(1).view_as(self.mean))
        self.gain.copy_(1 / (values.std(1) + 1e-3).view_as(self.gain))

    def forward(self, planes: Tensor) -> Tensor:
        gain = F.dropout(self.gain.expand(planes.shape[0], -1, 1, 1), 0.1, self.training)
        return (planes - self.mean).mul_(gain)


class Local(nn.Module):
    """Mixes each cell with its neighbours."""

    def __init__(self, dilation: int) -> None:
        super().__init__()
        self.norm = PixelNorm(WIDTH)
        self.spread = nn.Conv2d(WIDTH, 96, 3, padding=dilation, dilation=dilation)
        self.gather = nn.Conv2d(96, WIDTH, 1)

    def forward(self, cells: Tensor) -> Tensor:
        change: Tensor = self.gather(F.relu(self.spread(self.norm(cells))))
        return cells + change


class Global(nn.Module):
    """Lets each cell attend to the whole picture, so that a garment gets one name."""

    def __init__(self) -> None:
        super().__init__()
        self.norm = PixelNorm(WIDTH)
        self.query, self.key, self.value, self.out = (nn.Conv2d(WIDTH, WIDTH, 1) for _ in range(4))

    def forward(self, cells: Tensor) -> Tensor:
        def split(planes: Tensor) -> Tensor:
            shape = (planes.shape[0], -1, ATTENTION_HEADS, WIDTH // ATTENTION_HEADS)
            return planes.permute(0, 2, 3, 1).reshape(shape).transpose(1, 2)

        normed = self.norm(cells)
        pooled = F.avg_pool2d(normed, 2)
        seen = F.scaled_dot_product_attention(
            split(self.query(normed)), split(self.key(pooled)), split(self.value(pooled))
        )
        joined = seen.transpose(1, 2).reshape(-1, cells.shape[2], cells.shape[3], WIDTH)
        change: Tensor = self.out(joined.permute(0, 3, 1, 2))
        return cells + change


class Double(nn.Module):
    """Doubles the size, taking the detail from finer planes."""

    def __init__(self, coarse: int, width: int) -> None:
        super().__init__()
        self.up = nn.Conv2d(coarse, 4 * width, 1)
        self.mix = nn.Conv2d(width, width, 3, padding=1)

    def forward(self, coarse: Tensor, detail: Tensor) -> Tensor:
        joined = F.pixel_shuffle(self.up(coarse), 2) + detail
        change: Tensor = self.mix(F.relu(joined))
        return F.relu(joined + change)


class Head(nn.Module):
    """A subclass may add outputs, with its own `OUTPUTS`, `forward` and `loss`."""

    OUTPUTS: tuple[str, ...] = ("probabilities",)

    def __init__(self, hints: int, class_weights: list[float]) -> None:
        super().__init__()
        classes = len(class_weights)
        self.class_weights = torch.tensor(class_weights)
        self.scales = nn.ModuleDict(
            {"deep": Standardise(256), "middle": Standardise(160), "shallow": Standardise(128)}
        )
        self.from_deep = nn.Conv2d(256, WIDTH, 1)
        self.from_middle = nn.Conv2d(160, WIDTH, 1)
        self.from_hints = nn.Conv2d(hints, WIDTH, 2, stride=2)
        self.from_colours = nn.Conv2d(3, WIDTH, 2, stride=2)
        self.trunk = nn.Sequential(
            Local(1), Global(), Local(2), Global(), Local(1), PixelNorm(WIDTH)
        )
        self.to_rough = nn.Conv2d(WIDTH, classes, 1)
        self.from_shallow = nn.Conv2d(128, EIGHTH_WIDTH, 1)
        self.to_eighth = Double(WIDTH, EIGHTH_WIDTH)
        self.from_edges = nn.Conv2d(3, QUARTER_WIDTH, 4, stride=2, padding=1)
        self.to_quarter = Double(EIGHTH_WIDTH, QUARTER_WIDTH)
        self.to_fine = nn.Conv2d(QUARTER_WIDTH, 4 * classes, 1)

    def features(
        self, deep: Tensor, middle: Tensor, shallow: Tensor, colours: Tensor, hints: Tensor
    ) -> tuple[Tensor, Tensor]:
        """At a sixteenth of the picture's size, and at a quarter."""
        cells = self.trunk(
            self.from_deep(self.scales["deep"](deep))
            + self.from_middle(self.scales["middle"](middle))
            + self.from_hints(hints)
            + self.from_colours(F.avg_pool2d(colours, 4))
        )
        eighth = self.to_eighth(cells, self.from_shallow(self.scales["shallow"](shallow)))
        return cells, self.to_quarter(eighth, self.from_edges(colours))

    def logits(self, quarter: Tensor) -> Tensor:
        return F.pixel_shuffle(self.to_fine(quarter), 2)

    def forward(self, *inputs: Tensor) -> tuple[Tensor, ...]:
        return (self.logits(self.features(*inputs)[1]).softmax(1),)

    def entropy(self, logits: Tensor, labels: Tensor) -> Tensor:
        pixels = logits.permute(0, 2, 3, 1).flatten(0, 2)
        return F.cross_entropy(pixels, labels.flatten(), self.class_weights, ignore_index=UNKNOWN)

    def label_loss(self, cells: Tensor, quarter: Tensor, labels: Tensor) -> Tensor:
        # Labelling the cells themselves only speeds up training.
        rough = self.entropy(self.to_rough(cells), labels[:, 4::8, 4::8])
        return self.entropy(self.logits(quarter), labels) + 0.3 * rough

    def loss(self, batch: View) -> Tensor:
        return self.label_loss(*self.features(*(batch[name] for name in INPUTS)), batch["labels"])
