export const TIME_CONCEPTS = {
  shortTime: 'day hour week minute night',
  longTime: 'month year season semester anniversary',
  periodic: `monthly annual annually yearly weekly quarterly daily periodic recurring each_month
    every_month per_month each_year every_year per_year each_week every_week per_day each_day
    billing_cycle billing_period each_anniversary per_week every`,
  term: 'term period commitment cycle duration stretch',
  renew: `renew renewal autorenew auto_renew extend extension roll_over rollover roll_into roll_on
    roll roll_forward evergreen start_over start_again begin_again restart re_up reenroll re_enroll
    carry_over carry_forward anew afresh repeat recommence sign_you_up lock_in locked reenrollment
    perpetuate revive reinstated loop reset carried_onto reborn protract prolong respawn refresh
    regenerate spring_up wake_back line_up rebook resubscribe carry_into roll_right run_again
    go_again`,
  persist: `continue continuous ongoing keep_going carry_on go_on remain_in_effect remain_in_force
    remain_in_full stay_in_effect stay_in_force stay_active remain_active keep_running run_on
    keep_billing keep_charging keep_coming keep_sending keep_shipping indefinitely persist
    month_to_month year_to_year week_to_week open_ended stay_on stay_enrolled keep_getting recur
    perpetual over_and_over endure again_and_again keep_on keep_hitting keep_taking keep_showing
    never_stop not_stop no_end_date no_last_date month_after_month year_after_year one_after_another
    goes_on subsist`,
  another:
    'another successive subsequent further next new fresh like same_length consecutive following additional succeeding equal second again thereafter',
  automatic: `automatic automatically auto by_itself on_its_own without_further without_action
    by_default deemed treated_as considered taken_as count_as presumed`,
  silence: `do_nothing say_nothing silence silent not_hear hear_nothing inaction fail_to_notify
    fail_to_give no_notice absent unless_either neither_party_give not_heard stay_quiet speak_up
    say_otherwise tell_us_otherwise lack_of_reply failure_to_notify failure_to_give absence_of
    doing_nothing nobody_say saying_nothing stay_silent not_filed not_tell not_told objects
    unanswered omit no_word not_hear_from keep_quiet without_writing in_default_of slip_by forget_to
    no_news no_reply tell_me_different tell_us_different hear_otherwise hear_no`,
  unless: 'unless until till til except_if absent if_not',
  stop: `cancel cancellation terminate termination end stop quit discontinue withdraw close opt_out
    nonrenewal not_to_renew revoke rescind call_off back_out walk_away drop pull_out cease
    break_lease get_out exit let_you_go pull_plug turn_off switch_off countermand denounce renounce
    rescission cut_short call_it_quits bail_out bow_out goodbye discontinuance revocation cessation
    scrap`,
  leave:
    'leave vacate move_out depart resign resignation surrender separation quit abandon check_out checkout turn_in last_day',
  suspend: `suspend suspension disable deactivate block ban bar expel dismiss evict kick_out cut_off
    shut_off shut_down disconnect freeze restrict deny refuse revoke throw_out turn_off eject
    discontinue decline boot kick ax bump turf_out oust dispossess banish send_you_packing
    show_you_door cut_you drop_you fire ask_you_to_leave`,
  expiry:
    'expire expiration expiry end_of conclusion lapse run_out be_up be_over last_day close_of maturity finish completion',
  early:
    'early prematurely before_end prior_to_end before_expiration prior_to_expiration ahead_of sooner short mid_term midway partway before_term minimum_term initial_term',
  before: 'before prior in_advance ahead at_least no_later beforehand less_than fewer_than',
  after: 'after following thereafter afterward once upon past beyond post subsequent_to',
  deadline: 'within no_later not_later more_than deadline window time_limit',
  trial: `trial introductory intro promotional promo free_period free_month first_month teaser
    sample starter preview free_trial evaluation_period free_day free_week taster complimentary
    on_house our_treat free_for free_look gift_month try_it`,
  convert:
    'convert turn_into become switch move_to upgrade revert transition kick_in begin_billing start_billing start_charging paid_plan paid_subscription paid_membership',
  booking: 'appointment reservation booking session lesson class visit event order date slot',
  miss: 'miss no_show reschedule postpone skip fail_to_appear not_show absent absence',
  overstay:
    'holdover hold_over remain_in_possession stay_past stay_beyond stay_after overstay fail_to_vacate fail_to_surrender not_returned still_there keep_past remain_after',
  anyTime:
    'at_any_time anytime any_time whenever from_time_to_time at_any_hour at_all_times any_point any_moment day_or_night',
  instantly:
    'immediately immediate at_once right_away forthwith on_spot instantly effective_upon as_soon_as',
  forever:
    'perpetual perpetuity forever irrevocable irrevocably permanent permanently for_all_time worldwide unlimited without_limit royalty_free for_good',
  during: 'during while throughout as_long_as so_long_as',
  anotherTerm: `another_year another_term another_1 another_full another_one another_period
    another_round another_season another_month further_term further_period further_year further_1
    new_term new_1 new_one_year new_annual new_period fresh like_period like_term same_length
    equal_length same_duration equal_duration successive additional_term additional_period
    additional_one additional_1 additional_year next_year next_season following_year
    following_season ensuing year_to_year month_to_month more_year more_month second_year
    second_term renewal_term renewal_period subsequent_term year_at_time start_over`,
  committed: `bound committed locked lock_you signed_up sign_you_up enrolled enroll_you on_hook
    obligated in_for put_you_down carried commitment`,
};
