import { classify, CLASSIFIER_UNIT, slotOf } from '../../../engine/meter/softmax';

/** Damps the first steps, so that a feature seen once and nearly right moves little. */
const INITIAL_SQUARES = 0.1;

/** Steps on single weights of a table. `rate` is in the table's own units. */
export function weightStepper(table: Float32Array, rate: number) {
  const squares = new Float32Array(table.length).fill(INITIAL_SQUARES);
  return (index: number, gradient: number): void => {
    squares[index] += gradient * gradient;
    table[index] -= (rate * gradient) / Math.sqrt(squares[index]);
  };
}

/** Steps on whole rows of a table, which all take the same gradient. */
export function rowStepper(table: Float32Array, width: number, rate: number) {
  const squares = new Float32Array(table.length / width).fill(INITIAL_SQUARES / width);
  return (rows: number[], gradient: Float64Array): void => {
    let square = 0;
    for (let unit = 0; unit < width; unit++) square += gradient[unit] * gradient[unit];
    for (const row of rows) {
      squares[row] += square / width;
      const step = rate / Math.sqrt(squares[row]);
      for (let unit = 0; unit < width; unit++) table[row * width + unit] -= step * gradient[unit];
    }
  };
}

/** Teaches a table that `classify` reads. */
export function classifierTeacher(table: Float32Array, classCount: number, rate: number) {
  const step = weightStepper(table, rate / CLASSIFIER_UNIT);
  return (features: number[], answer: number): void => {
    classify(table, features, classCount).forEach((cost, index) => {
      const gradient = Math.exp(-cost) - Number(index === answer);
      for (const feature of features) step(slotOf(table, feature, classCount) + index, gradient);
    });
  };
}
