import { string } from 'yup';

type ContractSchema = {
  safeParse(value: unknown): { error?: { issues: { message: string }[] } };
};

/** A Yup rule for a text field, from a function that names what is wrong with the text. */
export const textRule = (problemWith: (text: string) => string | undefined) =>
  string().test((text, { createError }) => {
    const problem = problemWith(text ?? '');
    return problem === undefined || createError({ message: () => problem });
  });

/** A Yup rule that applies the contract's schema for a field, as the server will. */
export const contractRule = (schema: ContractSchema, whenEmpty?: string) =>
  textRule((text) =>
    whenEmpty && text.trim() === '' ? whenEmpty : schema.safeParse(text).error?.issues[0]?.message,
  );
