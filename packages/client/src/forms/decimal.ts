/** Takes full-width digits and a comma or a Chinese full stop for the point, as keypads give them. */
export const decimalOf = (typed: string) => Number(typed.normalize('NFKC').replace(/。|,(?=\d\d?\s*$)/, '.'));

/** To two decimals, which bring any whole number of seconds back unchanged from minutes. */
export const decimalText = (value: number) => String(Number(value.toFixed(2)));
