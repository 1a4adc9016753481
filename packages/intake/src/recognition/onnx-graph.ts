import schema from 'onnx-proto';
import { range } from '../lists';

const { onnx } = schema;
const { FLOAT, INT8, INT32, INT64 } = onnx.TensorProto.DataType;
const { INT, INTS, STRING } = onnx.AttributeProto.AttributeType;

type Attributes = Record<string, number | number[] | string>;

const toAttribute = ([name, value]: [string, Attributes[string]]) => {
  if (Array.isArray(value)) return { name, type: INTS, ints: value };
  if (typeof value === 'string') return { name, type: STRING, s: Buffer.from(value) };
  return { name, type: INT, i: value };
};

export type Graph = ReturnType<typeof createGraph>;

/** Writes an ONNX model. Each method adds a value to it and returns that value's name. */
export const createGraph = () => {
  const graph = onnx.GraphProto.create({ name: 'main' });

  const constant = (dataType: number, { buffer }: ArrayBufferView, dims: number[]) => {
    const name = `constant${graph.initializer.length}`;
    graph.initializer.push({ name, dataType, dims, rawData: new Uint8Array(buffer) });
    return name;
  };

  const declare = (name: string, elemType: number) => ({
    name,
    type: { tensorType: { elemType } },
  });

  const applyForMany = (
    opType: string,
    input: string[],
    attributes: Attributes = {},
    { domain = '', outputCount = 1 } = {},
  ) => {
    const output = range(outputCount).map((index) => `value${graph.node.length}_${index}`);
    const attribute = Object.entries(attributes).map(toAttribute);
    graph.node.push({ opType, domain, input, output, attribute });
    return output;
  };

  return {
    input: (name: string, kind: 'float32' | 'int32') => {
      graph.input.push(declare(name, kind === 'int32' ? INT32 : FLOAT));
      return name;
    },
    floats: (values: number[], dims = [values.length]) =>
      constant(FLOAT, Float32Array.from(values), dims),
    bytes: (values: Int8Array, dims: number[]) => constant(INT8, values, dims),
    indexes: (...values: number[]) =>
      constant(INT64, BigInt64Array.from(values, BigInt), [values.length]),
    applyForMany,
    apply: (opType: string, input: string[], attributes?: Attributes) =>
      applyForMany(opType, input, attributes)[0] ?? '',
    /** Each of the model's outputs is named for its key. */
    encode: (outputs: Record<string, string>) => {
      for (const [name, value] of Object.entries(outputs)) {
        graph.node.push({ opType: 'Identity', input: [value], output: [name] });
        graph.output.push(declare(name, FLOAT));
      }
      const opsetImport = [{ version: 17 }, { domain: 'com.microsoft', version: 1 }];
      return onnx.ModelProto.encode({ irVersion: 8, opsetImport, graph }).finish();
    },
  };
};
