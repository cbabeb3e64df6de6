import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import {
  createOptions,
  PickerField,
} from '../../../components/form/PickerField';
import { RateOverlay } from '../../../components/rates/RateOverlay';
import { Sheet } from '../../../components/Sheet';
import { FIELD_LABELS } from '../../../domain/drone/labels';
import { matchRates } from '../../../domain/rates/matchRates';
import { createDefaultRates, type Rates } from '../../../domain/rates/rates';
import {
  parseRatesInput,
  toRatesInput,
  type RatesInput,
} from '../../../domain/rates/ratesInput';
import { RATE_TYPES, type RateType } from '../../../domain/rates/rateTypes';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSheet } from '../../../hooks/useSheet';
import { useDroneForm } from './formSession';

const RATE_TYPE_OPTIONS = createOptions(RATE_TYPES, rateType => rateType);

const LOAD_DEFAULTS = { label: 'Load defaults', value: 'defaults' };
const KEEP_FEEL = { label: 'Keep the feel', value: 'match' };

/** The rate type picker, with its confirmation and the preview of "Keep the feel". */
export function RateTypeField({
  onChangeRates,
}: {
  onChangeRates(input: RatesInput): void;
}): ReactElement {
  const { dialogs } = usePlatform();
  const { getValues } = useDroneForm();
  const previewSheet = useSheet();
  const [preview, setPreview] = useState<{
    current: Rates;
    matched: Rates;
  } | null>(null);

  async function confirmRateType(rateType: RateType): Promise<void> {
    const input = getValues('rates');
    const current = parseRatesInput(input);
    const choice = await dialogs.showDialog({
      title: `Switch to ${rateType} rates?`,
      message: current
        ? `Roll, pitch and yaw are replaced by the ${rateType} defaults, or by the values closest to your current curves.`
        : `Roll, pitch and yaw are replaced by the ${rateType} defaults.`,
      actions: current ? [KEEP_FEEL, LOAD_DEFAULTS] : [LOAD_DEFAULTS],
      cancelLabel: 'Cancel',
    });
    if (choice === LOAD_DEFAULTS.value) {
      onChangeRates({
        ...toRatesInput(createDefaultRates(rateType)),
        throttleExpo: input.throttleExpo,
      });
    } else if (choice === KEEP_FEEL.value && current) {
      setPreview({ current, matched: matchRates(current, rateType) });
      previewSheet.open();
    }
  }

  return (
    <>
      <PickerField
        name="rates.rateType"
        label={FIELD_LABELS.rateType}
        options={RATE_TYPE_OPTIONS}
        onChoose={value => confirmRateType(value as RateType)}
      />
      {preview && (
        <Sheet
          controller={previewSheet}
          title="Keep the feel"
          accessory={
            <Button
              variant="link"
              label="Cancel"
              onPress={previewSheet.close}
            />
          }
          footer={
            <Button
              label="Use these rates"
              onPress={() =>
                previewSheet.close(() =>
                  onChangeRates(toRatesInput(preview.matched)),
                )
              }
            />
          }
        >
          <RateOverlay
            first={{ label: 'Now', rates: preview.current }}
            second={{ label: 'New', rates: preview.matched }}
          />
        </Sheet>
      )}
    </>
  );
}
