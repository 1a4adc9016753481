export const MONEY_CONCEPTS = {
  sum: '$ dollar buck cent usd',
  share: `% percent percentage half double twice triple one_and_one_half one_third fifth_of tenth
    quarter_of 1_times`,
  figure: '$ % dollar buck percent half double twice triple 1_times tenth cent',
  fee: `fee charge surcharge penalty fine assessment premium levy toll tariff markup upcharge
    commission add_on supplement contribution liquidated_damages buyout`,
  price: 'price pricing rate rent dues tuition fare installment subscription_fee monthly_payment',
  pay: `pay payable owe remit reimburse cover bear absorb shoulder foot settle_up cost_you on_you
    on_hook out_of_pocket make_good responsible_for liable_for at_your_expense at_your_cost
    at_your_sole at_your_own hand_over fall_on pick_up_tab chip_in compensate defray cough_up
    fork_over pony_up square_up eat stuck_with land_on fall_to devolve recompense satisfy tender
    make_up for_your_account come_out_of_your yours_to_pay set_you_back run_you reach_into
    dig_into`,
  bill: `charge bill invoice assess debit draft impose levy incur accrue collect deduct tack_on
    post_to trigger subject_to cost result_in attract run_card run_your_card applies_to tack
    hit_your_card hit_with stick_you ding dun put_on_your go_on_your show_up_on added_to chargeable
    collectible taken_from come_off`,
  extra: `additional extra add plus on_top in_addition separate separately supplemental
    over_and_above not_included besides further another over_and superadded appended along_with
    accompany accompanied more on_every_bill not_part_of leave_out`,
  cost: 'cost expense outlay expenditure spend disbursement bill tab overhead',
  amount: 'amount sum money payment fund balance total proceeds cash',
  deposit:
    'deposit down_payment retainer prepaid prepayment advance earnest up_front upfront bond already_paid',
  refund: `refund refundable give_back get_back money_back come_back return returnable rebate
    prorate pro_rata credit_back recoverable send_back`,
  keep: `keep retain forfeit forfeiture withhold nonrefundable not_refundable no_refund
    not_be_refunded not_refunded fully_earned earned_upon earned_when sale_be_final stay_with_us
    belong_to_us be_ours lose not_get_back not_come_back not_be_returned unused vanish disappear
    evaporate unspent hang_on_to hold_on_to pocket mine_to_keep ours_to_keep vest retention be_gone
    stay_ours no_cash_value irrecoverable never_see not_see`,
  payBack: `repay repayment pay_back reimburse claw clawback recoup recapture charge_back
    charged_back give_back owe_back pay_it_back pay_us_back reverse added_back disgorge restitution
    hand_back return_to_us come_back_to_us refund_to_us recoupment unamortized`,
  perk: `bonus training tuition relocation concession discount incentive promotion promotional
    sign_on free_month credit subsidy scholarship allowance stipend certification course waived`,
  late: `late overdue past_due delinquent delinquency unpaid arrears behind tardy lateness
    after_due_date not_paid not_received when_due on_time grace_period miss_payment slow after_1
    fall_behind nonpayment behindhand belated lag slip not_on_time not_in_by day_late`,
  bounce: `bounce dishonor dishonour nsf insufficient non_sufficient decline returned_check
    returned_payment returned_item returned_unpaid reject chargeback failed_payment bad_check
    not_clear not_go_through not_honor refused_by worthless turn_down come_back_unpaid payment_fail
    sent_back send_back check_returned payment_be_returned check_be_returned`,
  instrument: 'check cheque card ach draft autopay debit bank payment_method eft on_file',
  interest: 'interest apr finance_charge per_annum annual_percentage compound carrying_charge',
  rise: `increase raise rise go_up climb escalate escalation grow higher step_up bump jump adjust
    adjustment reprice uplift hike reset move_up more_than_before recalculate go_higher tick_up
    creep swell augment augmentation enlarge multiply bigger upward balloon inflate ratchet boost
    lift mark_up steeper dearer revise_upward pile_up`,
  index: `cpi index inflation cost_of_living market_rate then_current prevailing standard_rate
    regular_rate regular_price list_price full_price going_rate then_applicable retail`,
  setup: `administrative administration admin processing setup set_up activation initiation
    enrollment origination application documentation document paperwork handling registration
    joining onboarding transfer reinstatement reconnection reactivation convenience one_time
    booking_fee sign_up filing underwriting`,
  usage: `overage mileage mile excess exceed over_limit beyond allowance cash_advance foreign
    transaction gigabyte gb minute kilowatt per_use atm withdrawal roaming each_additional usage`,
  cleanup: `cleaning clean restocking disposition disposal carpet repaint painting rekey
    refurbish reconditioning removal pickup haul turnover shampoo unreturned deinstallation`,
  overhead: `tax utility insurance fuel common_area operating_expense assessment regulatory
    governmental pass_through passed_on pass_along proportionate pro_rata_share material permit
    shipping freight third_party_charge surcharge`,
  remainder: `remaining remainder rest_of balance_of unexpired left entire_balance whole_balance
    full_balance entire_unpaid all_sums all_amounts everything_owed in_full outstanding would_have
    total_balance whole_amount whole_price full_amount entire_principal entire_amount
    everything_left everything_you_owe all_future still_to_come full_year residue entirety
    yet_to_run future_payments future_installments future_rent whole_year whole_season whole_term
    never_used still_owe anyway`,
  dueNow: `accelerate acceleration immediately_due due_immediately due_and_payable at_once on_demand
    upon_demand call_loan lump_sum right_away come_due fall_due become_due immediately
    payable_in_full due_that right_now due_in_full call_in declare mature exigible forthwith lump
    all_at_once owed_now pay_everything whole_thing call_entire`,
  payoff:
    'prepay prepayment pay_off payoff ahead_of_schedule before_maturity refinance pay_early retire',
  debt: 'debt indebtedness obligation loan principal note liabilities owed account_balance',
  free: `free no_charge no_cost no_fee without_charge without_penalty no_penalty complimentary
    included at_our_expense at_our_cost no_extra no_additional nothing_extra owe_nothing pay_nothing
    cost_nothing without_cost without_fee`,
  wages: 'wage paycheck salary payroll earnings compensation final_pay commission payout tip',
  offset: `setoff set_off offset deduct dock withhold garnish sweep take_out take_from net_against
    apply_against subtract dip_into appropriate help_ourselves take_it_out out_of_your_pay
    out_of_your_check hold_back pull_from reach_into net_out`,
  holdings: `savings checking other_account any_account deposit_account funds_on_deposit
    any_of_your_account`,
  zero: '$0 none waived n/a',
  buy: 'buy purchase obtain order source use sell list book',
  priceChange: `change_price change_fee change_rate change_our_fee change_our_price change_our_rate
    change_its_fee change_its_price modify_pricing modify_rate modify_fee adjust_pricing adjust_fee
    adjust_rate revise_its_rate price_change fee_change rate_change price_may_change fee_may_change
    rate_may_change price_be_subject fee_be_subject rate_be_subject dues_be_subject
    change_subscription_fee new_fee price_increase rate_increase rent_increase fee_increase`,
  income: `earn earning receive paid_to_you pay_you we_pay bonus award rebate discount save off_each
    voucher gift reward raise_to credited credit_you reimburse_you refund_you go_to_you
    yours_to_keep you_keep you_get allowance tips stipend`,
  headline: `total in_all altogether price_be cost_be rent_be rate_be tuition_be dues_be pay_be
    it_be_$ count_toward applied_to credited_toward come_off_total include inclusive
    cover_everything all_in estimate quote`,
  elective: `optional if_you_want if_you_like if_you_wish if_you_choose if_you_ask up_to_you
    available can_order can_buy may_buy may_purchase may_order on_request upon_request want rather`,
};
