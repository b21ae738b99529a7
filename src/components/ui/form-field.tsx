import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';

import { announceMessage } from '@/lib/accessibility';
import { mergeClassNames } from '@/lib/class-names';

import { RevealFieldContext } from './form-scroll-view';
import { Icon } from './icon';
import { Text } from './text';

export interface FormFieldProps {
  label: string;
  /** Muted text after the label, such as "last quarter 3". */
  labelDetail?: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** A change reveals and announces the error again. */
  submitCount?: number;
  className?: string;
}

/** A control with its label, hint and error. It scrolls into view when an error appears. */
export function FormField({
  label,
  labelDetail,
  optional,
  hint,
  error,
  submitCount,
  className,
  children,
}: PropsWithChildren<FormFieldProps>): ReactNode {
  'use memo';
  const fieldRef = useRef<ViewInstance>(null);
  const revealField = use(RevealFieldContext);
  const hasError = Boolean(error);

  useEffect(() => {
    if (hasError && fieldRef.current) revealField?.(fieldRef.current);
  }, [hasError, submitCount, revealField]);

  useEffect(() => {
    if (error) announceMessage(`${label}: ${error}`);
  }, [label, error, submitCount]);

  return (
    <View ref={fieldRef} collapsable={false} className={mergeClassNames('gap-1.5', className)}>
      <View className="flex-row flex-wrap gap-x-1.5">
        <Text variant="label" tone={hasError ? 'destructive' : 'default'} className="shrink">
          {label}
        </Text>
        {optional && (
          <Text variant="secondary" className="font-semibold">
            (optional)
          </Text>
        )}
        {labelDetail ? (
          <Text variant="secondary" className="shrink font-semibold">
            {labelDetail}
          </Text>
        ) : null}
      </View>
      {children}
      {hasError && (
        <View className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon icon={CircleAlert} tone="destructive" size={15} />
          </View>
          <Text
            role="alert"
            aria-live="polite"
            variant="secondary"
            tone="destructive"
            className="flex-1 font-semibold"
          >
            {error}
          </Text>
        </View>
      )}
      {hint && !hasError ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}
