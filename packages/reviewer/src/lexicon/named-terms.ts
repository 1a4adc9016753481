/** The usual names of risky terms. */
export const NAMED_TERMS = {
  autoRenewal: `automatically_renew renew_automatically auto_renew auto_renewal autorenew evergreen
    automatic_renewal automatically_be_renewed automatically_extend automatically_be_extended
    extend_automatically automatically_continue continue_automatically`,
  bindingArbitration: `binding_arbitration by_arbitration through_arbitration to_arbitration
    to_arbitrate be_arbitrated individual_arbitration mandatory_arbitration in_arbitration`,
  personalGuaranty: `personal_guarantee personally_liable personally_responsible personal_liability
    unconditionally_guarantee continuing_guaranty severally_guarantee irrevocably_guarantee
    individually_liable guarantee_payment guaranty_of_payment personally_guarantee
    individual_guarantor guarantee_to_us as_guarantor`,
  exitFee: `termination_fee termination_charge termination_penalty break_fee buyout buy_out exit_fee
    reletting_fee reletting_charge early_cancellation withdrawal_fee`,
  cancellationFee:
    'cancellation_fee cancellation_charge no_show rescheduling_fee change_fee trip_charge',
  lateFee: `late_fee late_charge late_payment_fee late_payment_charge delinquency_charge
    late_penalty delinquency_fee`,
  bounceFee:
    'returned_check returned_payment returned_item nsf bad_check insufficient_funds dishonored',
  penaltyRate: 'penalty_apr penalty_rate default_rate default_interest deferred_interest',
  noRefund: `nonrefundable not_refundable no_refund not_be_refunded not_refunded without_refund
    sale_be_final not_be_refundable not_refund`,
  legalFees: `attorney_fee attorney's_fee legal_fee legal_cost legal_expense legal_bill counsel_fee
    court_cost collection_cost cost_of_collection collection_fee collection_agency lawyer's_fee`,
};
