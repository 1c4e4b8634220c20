import { fileURLToPath } from "node:url";

import protobuf from "protobufjs";

const SCHEMA_PATH = fileURLToPath(new URL("./onnx.proto", import.meta.url));
const INT32_DATA_TYPE = 6;
const INT64_DATA_TYPE = 7;
// Top, left, bottom and right. The model excludes padding from the average.
const POOLING_PADS = [0, 0, 1, 0];

interface OnnxAttribute {
  name: string;
  ints: unknown[];
  tensor: { dataType: number; rawData: Uint8Array } | null;
}

interface OnnxGraph {
  inputs: { type: { tensorType: { shape?: Uint8Array } } }[];
  nodes: { opType: string; attributes: OnnxAttribute[] }[];
}

/**
 * Allows an input height of 32 pixels as well as the declared 48. That gives two rows of features
 * where the pooling layer averages three, so the layer is padded.
 */
function allowVariableHeight({ inputs, nodes }: OnnxGraph): void {
  const [input] = inputs;
  const pads = nodes
    .find(({ opType }) => opType === "AveragePool")
    ?.attributes.find(({ name }) => name === "pads");
  if (!input || !pads) {
    throw new Error("The graph must have an input and an AveragePool node with pads");
  }
  delete input.type.tensorType.shape;
  pads.ints = POOLING_PADS;
}

/**
 * Keeps shapes in int64, which the graph casts to int32 and back. The runtime's Cast operator is
 * one very large function, which V8 spends seconds compiling once it is in use.
 */
function removeShapeCasts({ nodes }: OnnxGraph): void {
  for (const node of nodes.filter(({ opType }) => opType === "Cast")) {
    node.opType = "Identity";
    node.attributes = [];
  }
  for (const { tensor } of nodes.flatMap(({ attributes }) => attributes)) {
    if (tensor?.dataType === INT32_DATA_TYPE) {
      const values = new Int32Array(Uint8Array.from(tensor.rawData).buffer);
      tensor.dataType = INT64_DATA_TYPE;
      tensor.rawData = new Uint8Array(BigInt64Array.from(values, BigInt).buffer);
    }
  }
}

/** Returns a faster equivalent of the ONNX recognition model. No weight is changed. */
export function adaptRecognitionModel(serializedModel: Uint8Array): Uint8Array {
  const modelType = protobuf.loadSync(SCHEMA_PATH).lookupType("ModelProto");
  const model = modelType.decode(serializedModel) as protobuf.Message & { graph: OnnxGraph };
  allowVariableHeight(model.graph);
  removeShapeCasts(model.graph);
  return modelType.encode(model).finish();
}
