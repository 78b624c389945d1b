"""Trains a head on FOLDER/train, scores it on FOLDER/test, and writes it as ONNX."""

import argparse
import io
import random
import time
from collections.abc import Callable
from pathlib import Path

import numpy as np
import onnx
import torch
from torch import Tensor

from shared.head import Head, Standardise
from shared.views import INPUTS, UNKNOWN, View, batches, read_view, stack, views_in

BATCH = 4
SECONDS_BETWEEN_SAVES = 120


class Muon:
    """Momentum, with each layer's step made orthogonal. It needs far fewer steps than Adam."""

    def __init__(self, weights: list[Tensor]) -> None:
        self.momenta = [(weight, torch.zeros_like(weight)) for weight in weights]

    @torch.no_grad()
    def step(self, rate: float) -> None:
        for weight, momentum in self.momenta:
            assert weight.grad is not None
            momentum.lerp_(weight.grad, 0.08)
            step = weight.grad.lerp(momentum, 0.92).flatten(1)
            is_tall = step.shape[0] > step.shape[1]
            step = (step.T if is_tall else step) / (step.norm() + 1e-12)
            for _ in range(4):
                gram = step @ step.T
                step = torch.addmm(step, 2.0315 * gram @ gram - 4.775 * gram, step, beta=3.4445)
            size = 0.2 * step.shape[1] ** 0.5
            weight.mul_(1 - 0.1 * rate)
            weight.sub_((step.T if is_tall else step).reshape(weight.shape), alpha=rate * size)


@torch.no_grad()
def overlaps(head: Head, files: list[Path]) -> list[float]:
    """Each class's intersection over union."""
    classes = len(head.class_weights)
    counts = torch.zeros(classes * classes)
    for file in files:
        view = stack([read_view(file)])
        answer = head(*(view[name] for name in INPUTS))[0].max(1).indices
        pairs = (view["labels"] * classes + answer)[view["labels"] != UNKNOWN]
        counts += torch.bincount(pairs, minlength=classes * classes)
    table = counts.view(classes, classes)
    shares = table.diag() / (table.sum(0) + table.sum(1) - table.diag())
    return [round(share, 3) for share in shares.tolist()]


def export(head: Head, example: View, file: Path) -> None:
    """Weights are stored as float16, and the runtime widens them as it loads."""
    written = io.BytesIO()
    torch.onnx.export(
        head,
        tuple(example[name] for name in INPUTS),
        written,  # type: ignore[arg-type]
        input_names=list(INPUTS),
        output_names=list(head.OUTPUTS),
        dynamic_axes={name: {2: f"{name}_rows", 3: f"{name}_columns"} for name in INPUTS},
        opset_version=17,
        dynamo=False,
    )
    model = onnx.load_from_string(written.getvalue())
    for stored in model.graph.initializer:
        name, values = stored.name, onnx.numpy_helper.to_array(stored)
        if values.dtype == np.float32:
            stored.CopyFrom(onnx.numpy_helper.from_array(values.astype(np.float16), f"{name}.half"))
            widen = onnx.helper.make_node("Cast", [stored.name], [name], to=onnx.TensorProto.FLOAT)
            model.graph.node.insert(0, widen)
    onnx.save(model, file)


def fit(make_head: Callable[[], Head], augment: Callable[[View], View] = lambda same: same) -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path)
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--rate", type=float, default=0.004)
    parser.add_argument("--start", type=Path, help="a head.pt to carry on from")
    parser.add_argument("--threads", type=int, default=1)
    options = parser.parse_args()
    torch.set_num_threads(options.threads)
    torch.set_flush_denormal(True)
    torch.manual_seed(0)
    random.seed(0)

    folder: Path = options.folder
    files = views_in(folder / "train")
    examples = [read_view(file) for file in random.sample(files, min(len(files), 32))]
    head = make_head()
    for name, scale in head.scales.items():
        assert isinstance(scale, Standardise)
        scale.fit([view[name] for view in examples])
    if options.start:
        head.load_state_dict(torch.load(options.start))
    head.to(memory_format=torch.channels_last)  # type: ignore[call-overload]

    matrices: list[Tensor] = [each for each in head.parameters() if each.dim() > 1]
    muon = Muon(matrices)
    adam = torch.optim.Adam([each for each in head.parameters() if each.dim() == 1])
    began = saved = time.monotonic()
    losses: list[float] = []
    for step, batch in enumerate(batches(folder / "train", BATCH), 1):
        # The schedule follows the clock, so a run ends on time on any machine.
        left = max(0.0, 1 - (time.monotonic() - began) / (60 * options.minutes))
        rate = options.rate * min(step / 30, 1, left / 0.7)
        loss = head.train().loss(augment(batch))
        head.zero_grad()
        torch.autograd.backward(loss)
        torch.nn.utils.clip_grad_norm_(head.parameters(), 1)
        adam.param_groups[0]["lr"] = rate
        adam.step()
        muon.step(rate)
        losses.append(loss.item())

        if left == 0 or time.monotonic() - saved > SECONDS_BETWEEN_SAVES:
            torch.save(head.eval().state_dict(), folder / "head.pt")
            export(head, stack(examples[:1]), folder / "head.onnx")
            tests = views_in(folder / "test")
            scores = overlaps(head, tests if left == 0 else tests[:40])
            print(f"{step * BATCH} views, loss {np.mean(losses):.3f}, IoU {scores}", flush=True)
            saved, losses = time.monotonic(), []
        if left == 0:
            break
