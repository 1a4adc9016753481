export const DISPUTE_CONCEPTS = {
  dispute: `dispute claim controversy disagreement grievance complaint quarrel conflict difference
    cause_of_action disagree fight argument falling_out contention standoff butt_heads fall_out beef
    spat squabble feud impasse legal_stuff differ`,
  arbitrate: 'arbitration arbitrate arbitrator arbitral aaa jams arbiter',
  decider: `arbitrator arbiter neutral referee umpire panel tribunal adjudicator decision_maker
    decider private_judge retired_judge former_judge hearing_officer private_forum reviewer
    outside_person independent_person third_person resolution_service resolution_company evaluator
    retired outside_neutral private_panel industry_board resolution_provider resolution_firm
    independent_expert independent_inspector disinterested impartial dispute_service dispute_company
    private_service private_company ref resolver compositor tie_breaker hearing_board review_board
    committee institute chamber judge_for_hire sole_judge final_judge ombudsman assessor expert`,
  private: `private privately confidential out_of_court outside_court outside_of_court closed_door
    impartial independent unaffiliated unreviewable hired for_hire`,
  decide: `decide decision resolve resolution settle determine determination rule ruling award
    adjudicate hear verdict finding outcome submit refer make_call call_it listen disposition
    cognizance say_goes conclude`,
  binding: `binding final conclusive last_word no_appeal not_appeal not_be_appealed nonappealable
    mandatory live_with abide stuck_with last_say once_and_for_all for_good end_matter unappealable
    must_accept must_follow finality definitive beyond_contest unreviewable without_appeal
    second_guess not_be_challenged take_it_further end_of_road end_of_it stick`,
  optional: `nonbinding optional voluntary voluntarily mediation mediator mediate advisory informal
    informally free_to if_you_wish if_you_want if_you_choose option_to opt_in negotiate good_faith
    nonexclusive`,
  court: `court courtroom courthouse judge judicial litigation litigate lawsuit suit sue
    legal_action proceeding trial bench judiciary magistrate`,
  smallClaims: 'small_claims',
  venue: 'venue jurisdiction governed governing_law laws_of county',
  instead: `instead rather_than in_place_of in_lieu only exclusively solely sole exclusive supplant
    replace take_place_of exclusion_of substitution`,
  jury: 'jury juror bench_trial judge_alone judge_sitting citizens',
  group: `class_action class collective consolidate consolidation group joinder combine
    band_together team_up pool with_others other_customers on_behalf_of_others join_with join_others
    together_with_other representative_action representative_capacity representative_proceeding`,
  alone: 'individual individually alone on_your_own own_behalf one_on_one by_yourself own_name',
  waive: `waive waiver give_up relinquish forgo forego renounce disclaim sign_away lose_right
    no_right not_assert not_raise not_contest forfeit dispense_with abjure do_without cede sign_over
    off_table`,
  right: `right defense defence counterclaim exemption homestead protection statute statutory remedy
    presentment protest redemption notice_of_dishonor habitability civil_code subrogation appeal
    fit_to_live livable habitable ordinance tenant_law consumer_law offset abatement chargeback
    equities stay_of_execution appraisement garnishment bankruptcy_protection cooling_off
    eviction_notice`,
  lawyer: `attorney lawyer counsel legal_fee legal_cost legal_bill legal_expense court_cost
    solicitor law_firm paralegal advocate barrister collector marshal process_server legal_help
    legal_team`,
  enforce: `enforce enforcement collect collection recover pursue chase go_after come_after
    proceed_against look_to seek turn_to come_straight come_to_you recourse come_knocking call_upon
    resort_to go_straight chase_down hold_to`,
  winner: 'prevailing prevail winner win loser losing successful unsuccessful',
  regardless:
    'regardless even_if even_when even_though even_where whether_or_not no_matter irrespective whatever whoever however_caused notwithstanding win_or_lose',
  judgment: 'judgment judgement confess confession cognovit warrant_of_attorney appear_for',
  hearing: 'hearing process summons court_order legal_process trial going_to_court',
  barred: 'barred time_barred limitations too_late expire lost be_gone forever_waived extinguished',
  file: 'bring file commence institute initiate assert start raise lodge',
  injunction:
    'injunction injunctive enjoin restrain restraining equitable specific_performance irreparable irreparably court_order',
  proof: 'bond prove proof showing posting adequate inadequate',
  liable: `liable liability responsible responsibility answerable accountable answer_for blame
    at_fault on_us our_problem our_fault chargeable_to_us holden respond_for exposure recourse`,
  loss: `damage loss harm lose theft steal destroy destruction ruin break missing spoil mishap
    go_wrong ding dent scratch crack leak outage downtime spoilage mess_up screw_up botch wreck`,
  remoteLoss: 'consequential incidental indirect punitive exemplary special lost_profit goodwill',
  cap: `limited_to exceed maximum cap at_most no_more_than not_more_than aggregate ceiling up_to
    sole_remedy exclusive_remedy only_remedy total_liability entire_liability top_out limit most_you
    most_we stop_at confined not_penny_more only_recourse only_thing highest surpass tops at_best
    all_you_get all_you_can all_we_owe only_get restricted_to not_go_beyond no_further`,
  injury: `injury injure hurt death die bodily illness accident paralysis disability sick kill
    wrongful_death drown drowning broken_bone concussion burn bite bitten fall harm_to_body hospital
    medical_bill`,
  negligence: 'negligence negligent careless carelessness fault mistake error omission misconduct',
  release: `release discharge hold_harmless absolve exonerate not_to_sue not_sue not_hold off_hook
    acquit excuse relieve hold_blameless in_clear let_off quitclaim`,
  risk: 'risk hazard danger dangerous peril assume assumption own_risk',
  indemnify: `indemnify indemnity indemnification harmless defend make_whole make_us_whole
    protect_us reimburse_us cover_us shield pay_us_back our_defense stand_in_front take_hit
    keep_us_free against_us sue_us save_harmless keep_harmless back_us_up take_heat take_fall
    come_after_us blame_us name_us`,
  warranty: `warranty warrant merchantability fitness as_available with_all_faults representation
    present_condition`,
  breach: `breach default violate violation fail failure break noncompliance infraction fall_behind
    miss not_pay stop_paying nonpayment`,
  asIs: `as_is_basis sold_as_is provided_as_is as_is_condition as_is_and as_is_where with_all_faults
    as_available merchantability present_condition`,
};
