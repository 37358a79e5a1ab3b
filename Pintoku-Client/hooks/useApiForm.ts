import {zodResolver} from '@hookform/resolvers/zod';
import {ENDPOINTS} from '@pintoku/common';
import {useForm, type DefaultValues, type FieldPath} from 'react-hook-form';
import type {z} from 'zod';
import type {ApiBody, ApiResponse, EndpointName} from '../api/ApiClient';
import {ApiError, type ApiErrorCode} from '../api/ApiError';
import {useApiMutation} from './useApi';
import {useText} from './useText';

/** The `type` of a field error whose `message` is the server's refusal, as markup. */
export const SERVER_ERROR_TYPE = 'server';

interface ApiFormOptions<Name extends EndpointName> {
  defaultValues: DefaultValues<ApiBody<Name>>;
  /** The field that shows each refusal. Any other error shows above the submit button. */
  fieldByErrorCode?: Partial<Record<ApiErrorCode, FieldPath<ApiBody<Name>>>>;
  onSuccess?(response: ApiResponse<Name>): unknown;
}

/** A parent's form for the endpoint `name`, validated by that endpoint's request schema. */
export function useApiForm<Name extends EndpointName>(
  name: Name,
  {defaultValues, fieldByErrorCode = {}, onSuccess}: ApiFormOptions<Name>,
) {
  const t = useText('errors');
  const schema: z.ZodType = ENDPOINTS[name].request;
  const form = useForm<ApiBody<Name>>({
    resolver: zodResolver(schema as z.ZodType<ApiBody<Name>, ApiBody<Name>>),
    defaultValues,
  });
  const findField = (error: unknown) =>
    error instanceof ApiError ? fieldByErrorCode[error.code] : undefined;
  const {mutate, data, error, isPending} = useApiMutation(name, {
    onSuccess,
    onError(refusal) {
      const field = findField(refusal);
      if (field) {
        form.setError(
          field,
          {type: SERVER_ERROR_TYPE, message: t((refusal as ApiError).code)},
          {shouldFocus: true},
        );
      }
    },
  });
  // The keyboard's return key stays enabled while the button is not.
  const submitForm = form.handleSubmit(body => isPending || mutate({body}));
  return {
    ...form,
    submitForm,
    response: data,
    submitButton: {
      error: findField(error) ? null : error,
      isLoading: isPending,
      onPress: submitForm,
    },
  };
}
