export const WORK_CONCEPTS = {
  compete: `compete competition competitor competitive competing rival noncompete noncompetition
    go_up_against go_against_us against_us rivalry`,
  similar: `similar same_kind same_type same_line same_field same_business same_industry same_trade
    same_service same_work same_sort comparable like_ours competing competitive rival competitor
    anyone_else elsewhere overlap this_kind_of like_our what_we_do what_we_offer our_line this_field
    this_industry resembling same_market same_customer look_alike like_kind like_character kindred
    cognate same_thing that_kind of_your_own other_shop another_shop another_company other_company
    another_studio another_salon other_brand other_line any_other_business`,
  workFor: `work_for work_at work_in work_with work_as employed_by engage_in engage own operate
    manage open start launch set_up join consult perform render provide practice teach invest
    participate take_job accept_employment run carry_on offer serve moonlight go_into ply pursue
    exercise_trade hang_shingle go_solo go_out_on_your_own hire_on sell_for drive_for cook cut_hair
    represent`,
  business:
    'business enterprise firm venture shop salon studio practice clinic entity outfit employer industry trade field profession agency',
  area: `mile radius territory county area region city geographic metro zip state town block
    anywhere vicinity market nearby league around_here this_side neighborhood district valley
    perimeter`,
  job: 'employment job engagement position relationship working service_with',
  abstain: `refrain stay_out stay_away keep_away steer_clear sit_out off_limits hands_off abstain
    restricted_period leave_alone`,
  solicit: `solicit solicitation induce entice lure poach recruit approach contact divert persuade
    encourage call_on reach_out take_away hire court woo pitch steal interfere invite tempt coax
    steer win_over talk_into offer_job employ take_with bring_along accept_business deal_directly
    go_around nonsolicitation nonsolicit canvass seduce suborn siphon snag filch pull_away take_them
    follow_you go_direct cut_us_out on_side side_deal directly`,
  clientele: `customer client patient account prospect clientele patron student family supplier
    vendor referral regulars guest homeowner household lead buyer shipper member subscriber custom`,
  staff: `employee staff worker personnel coworker co_worker colleague contractor team crew
    caregiver teacher technician instructor nanny cleaner our_people our_guys apprentice helper
    driver stylist agent servant associate teammate`,
  exclusive: `exclusive exclusively exclusivity sole only_from only_through only_with no_other
    any_other other_work outside_work side_job second_job full_time all_of_your only_place
    any_other_company anyone_else anywhere_else anyplace_else no_one_else nobody_else solely
    moonlighting only_us only_one only_ours nobody_but no_one_but from_us_only ours_only none_but
    outside_vendor other_supplier another_supplier other_source all_your entire_requirements`,
  guarantee: `guarantee guarantor surety suretyship cosign cosigner co_sign co_signer co_maker
    stand_behind stand_good vouch backstop answer_for make_good underwrite indemnitor comaker
    step_into stand_in accommodation_party backer backing obligor fallback make_up coobligor
    co_obligor solidary solido endorser good_for_it backup stand_surety accede veil fair_game`,
  personally: `personally personal individually individual_capacity own_name own_pocket own_money
    own_funds own_assets personal_assets himself herself as_individual private_assets own_account
    yourself myself own_resources own_savings own_property own_debt own_check personal_funds
    personal_finances private_capacity household_funds own_wages out_of_pocket their_own
    his_or_her_own my_own your_own its_own his_own private_property personal_credit own_wallet
    own_right own_paycheck own_checkbook own_lands own_earnings own_bills private_funds human_being
    natural_person at_home yourselves themselves own_person own_estate`,
  assets: `assets savings home house wages estate bank_account pocket wealth wallet paycheck
    checkbook fortune chattels lands earnings retirement what_you_own`,
  signatory: `signer signatory undersigned person_signing who_sign whoever_sign individual_signing
    sign_below signing_below by_signing officer principal shareholder founder director owner
    proprietor representative partner person_who_sign anyone_who_sign signing_for sign_for
    second_signer backer guarantor cosigner comaker organizer executing stockholder subscribing
    countersign countersigning sign_too signing_too also_sign sign_with sign_under sign_here
    second_line put_his_name put_her_name put_their_name who_initial who_book whoever join_in
    joining individual`,
  relative: `parent guardian spouse relative mother father mom dad son daughter family_member
    sponsor responsible_party roommate friend child brother sister uncle aunt grandma grandpa
    grandmother grandfather grandparent wife husband girlfriend boyfriend folks adult grown_up buddy
    cousin consort kid in_law`,
  entity: `business corporation llc entity organization partnership firm startup shop store company
    enterprise restaurant practice incorporated`,
  jointly:
    'jointly severally joint_and_several unconditional unconditionally absolute absolutely primary primarily without_first equally as_if continuing',
  assurance:
    'satisfaction satisfied money_back workmanship quality defect accuracy uptime result availability uninterrupted',
  insolvent: `bankrupt bankruptcy insolvent insolvency dissolve go_under wound_up fold come_up_short
    shortfall deficiency unable_to unpaid belly_up go_broke skip_town flake stiff blow_off walk_out
    quit_paying stop_paying leave_owing neglect`,
  fellow: `fellow other_applicant person_named another_person that_person primary_borrower joint
    co_borrower someone_else`,
};
