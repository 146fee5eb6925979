import type { OperatorConfig } from './schemas/config';

export function isPhoneApproved(
  phoneModel: string,
  config: Pick<OperatorConfig, 'approvedPhoneModels'>,
): boolean {
  const normalizedModel = phoneModel.trim().toLowerCase();
  return config.approvedPhoneModels.some((model) => model.toLowerCase() === normalizedModel);
}
