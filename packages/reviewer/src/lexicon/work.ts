export const WORK_CONCEPTS = {
  compete: 'compete competition competitor competitive competing rival noncompete noncompetition',
  similar: `similar same_kind same_type same_line same_field same_business same_industry same_trade
    same_service same_work same_sort comparable like_ours competing competitive rival competitor
    anyone_else elsewhere overlap this_kind_of like_our what_we_do what_we_offer our_line this_field
    this_industry resembling same_market same_customer`,
  workFor: `work_for work_at work_in work_with work_as employed_by engage_in engage own operate manage
    open start launch set_up join consult perform render provide practice teach invest participate
    take_job accept_employment run carry_on offer serve moonlight go_into`,
  business:
    'business enterprise firm venture shop salon studio practice clinic entity outfit employer industry trade field profession agency',
  area: 'mile radius territory county area region city geographic metro zip state town block anywhere vicinity market',
  job: 'employment job engagement position relationship working service_with',
  abstain: `refrain stay_out stay_away keep_away steer_clear sit_out off_limits hands_off abstain
    restricted_period leave_alone`,
  solicit: `solicit solicitation induce entice lure poach recruit approach contact divert persuade
    encourage call_on reach_out take_away hire court woo pitch steal interfere invite tempt coax
    steer win_over talk_into offer_job employ take_with bring_along accept_business deal_directly
    go_around nonsolicitation nonsolicit`,
  clientele:
    'customer client patient account prospect clientele patron student family supplier vendor referral',
  staff: `employee staff worker personnel coworker co_worker colleague contractor team crew
    caregiver teacher technician instructor nanny cleaner our_people our_guys`,
  exclusive: `exclusive exclusively exclusivity sole only_from only_through only_with no_other
    any_other other_work outside_work side_job second_job full_time all_of_your only_place
    any_other_company anyone_else anywhere_else anyplace_else no_one_else nobody_else solely
    moonlighting`,
  guarantee: `guarantee guarantor surety suretyship cosign cosigner co_sign co_signer co_maker
    stand_behind stand_good vouch backstop answer_for make_good underwrite indemnitor comaker
    step_into stand_in accommodation_party backer backing obligor fallback make_up`,
  personally: `personally personal individually individual_capacity own_name own_pocket own_money
    own_funds own_assets personal_assets himself herself as_individual private_assets own_account
    yourself myself own_resources own_savings own_property own_debt own_check personal_funds
    personal_finances private_capacity household_funds own_wages out_of_pocket their_own
    his_or_her_own my_own your_own its_own his_own private_property personal_credit own_wallet`,
  assets: 'assets savings home house wages estate bank_account pocket wealth',
  signatory: `signer signatory undersigned person_signing who_sign whoever_sign individual_signing
    sign_below signing_below by_signing officer principal shareholder founder director owner
    proprietor representative partner person_who_sign anyone_who_sign signing_for sign_for
    second_signer backer guarantor cosigner comaker organizer executing`,
  relative:
    'parent guardian spouse relative mother father mom dad son daughter family_member sponsor responsible_party roommate friend child',
  entity: `business corporation llc entity organization partnership firm startup shop store company
    enterprise restaurant practice incorporated`,
  jointly:
    'jointly severally joint_and_several unconditional unconditionally absolute absolutely primary primarily without_first equally as_if continuing',
  assurance:
    'satisfaction satisfied money_back workmanship quality defect accuracy uptime result availability uninterrupted',
  insolvent: `bankrupt bankruptcy insolvent insolvency dissolve go_under wound_up fold come_up_short
    shortfall deficiency unable_to unpaid`,
  fellow: `fellow other_applicant person_named another_person that_person primary_borrower joint
    co_borrower someone_else`,
};
