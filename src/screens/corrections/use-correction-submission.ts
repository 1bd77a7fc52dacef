import { useErrorMessage } from '@/hooks/use-error-message';
import { correctionWrite } from '@/services/corrections/correction-write';
import { ApiError } from '@/services/http/api-error';
import { useSubmitWrite } from '@/services/outbox/outbox-hooks';

// The server's schema refuses these fields with a generic code, so their path selects the message.
const CODES_BY_FIELD_PATH: Record<string, string> = {
  'body.url': 'invalid_link',
  'body.ean': 'invalid_ean',
};

interface FormField {
  name: string;
  state: { value: string; meta: { errors: (string | undefined)[] } };
  handleChange: (value: string) => void;
}

/** `fieldNamesByCode` names the field beside which each of the server's refusals is shown. */
export function useCorrectionSubmission(fieldNamesByCode: Record<string, string>) {
  const getErrorMessage = useErrorMessage();
  const mutation = useSubmitWrite(correctionWrite);
  const { error } = mutation;
  const code =
    error instanceof ApiError
      ? (CODES_BY_FIELD_PATH[String(error.details.field)] ?? error.code)
      : '';
  const refusedFieldName = fieldNamesByCode[code];

  return {
    mutation,
    hasFieldError: refusedFieldName !== undefined,
    formError: error && !refusedFieldName ? getErrorMessage(error) : null,
    /** The props that connect a text input to a form field, with its own or the server's error. */
    bindField: ({ name, state, handleChange }: FormField) => ({
      value: state.value,
      onChangeText: handleChange,
      error: state.meta.errors[0] ?? (name === refusedFieldName ? getErrorMessage({ code }) : null),
    }),
  };
}

export type CorrectionSubmission = ReturnType<typeof useCorrectionSubmission>;
