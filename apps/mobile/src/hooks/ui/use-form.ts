import { type FormikValues, useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ISchema } from 'yup';
import { ApiError, messageOf } from '@/utils/errors';

type Options<Values, Result> = {
  initialValues: Values;
  schema: ISchema<unknown>;
  /** If it throws, the form keeps its values and shows why. */
  save: (values: Values) => Promise<Result>;
  /** Runs once the form is no longer dirty, so leaving from here asks no question. */
  onSaved?: (result: Result) => void;
};

/** Formik with this app's handling of a failed save. Give the result to a FormikProvider. */
export function useForm<Values extends FormikValues, Result>({
  initialValues,
  schema,
  save,
  onSaved,
}: Options<Values, Result>) {
  const [saved, setSaved] = useState<{ result: Result }>();
  const [failure, setFailure] = useState<string>();

  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: async (values, { resetForm, setFieldError }) => {
      try {
        const result = await save(values);
        resetForm({ values });
        setSaved({ result });
      } catch (error) {
        setFailure(messageOf(error));
        const fields = error instanceof ApiError ? error.body?.fields : undefined;
        for (const [name, message] of Object.entries(fields ?? {})) {
          if (name in values) setFieldError(name, message);
        }
      }
    },
  });

  const reportSaved = useEffectEvent((result: Result) => onSaved?.(result));
  useEffect(() => {
    if (saved) reportSaved(saved.result);
  }, [saved]);

  return {
    ...formik,
    /** Why the last save failed. */
    failure,
    submit: () => {
      if (formik.isSubmitting) return;
      setFailure(undefined);
      void formik.submitForm();
    },
  };
}

export type Form<Values extends FormikValues> = ReturnType<typeof useForm<Values, unknown>>;
