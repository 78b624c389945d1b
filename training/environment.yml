name: ar-clothing-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - numpy
  - onnx=1.21
  - ruff=0.16
  - mypy=1.20
