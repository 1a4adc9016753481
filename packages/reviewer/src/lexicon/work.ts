export const WORK_CONCEPTS = {
  compete:
    'compete competition competitor competitive competing rival noncompete noncompetition non_compete',
  similar: `similar same_kind same_type same_line same_field same_business same_industry same_trade
    same_service same_work same_sort comparable like_ours competing competitive rival competitor
    any_other another anyone_else elsewhere overlap substantially`,
  workFor: `work_for work_at work_in work_with work_as employed_by engage_in engage own operate manage
    open start launch set_up join consult perform render provide practice teach invest participate
    take_job accept_employment run carry_on offer serve moonlight go_into`,
  business:
    'business enterprise firm venture shop salon studio practice clinic entity outfit employer industry trade field profession agency',
  area: 'mile radius territory county area region city geographic metro zip state town block anywhere vicinity market',
  job: 'employment job engagement position relationship working service_with',
  abstain:
    'refrain stay_out stay_away keep_away steer_clear sit_out off_limits hands_off abstain avoid restricted_period directly_or_indirectly leave_alone',
  solicit:
    'solicit solicitation induce entice lure poach recruit approach contact divert persuade encourage call_on reach_out take_away hire court woo pitch steal interfere invite tempt',
  clientele:
    'customer client patient account prospect clientele patron student family supplier vendor referral',
  staff:
    'employee staff worker personnel coworker co_worker colleague contractor team crew caregiver teacher technician instructor nanny cleaner',
  exclusive:
    'exclusive exclusively exclusivity sole only_from only_through only_with no_other any_other other_work outside_work side_job second_job full_time all_of_your',
  guarantee: `guarantee guarantor surety suretyship cosign cosigner co_sign co_signer co_maker
    stand_behind stand_good vouch backstop answer_for make_good back_up underwrite indemnitor step_in`,
  personally: `personally personal individually individual_capacity own_name own_pocket own_money
    own_funds own_assets personal_assets himself herself as_individual private_assets own_account`,
  assets: 'assets savings home house wages estate bank_account pocket wealth',
  signatory: `signer signatory undersigned person_signing who_sign whoever_sign individual_signing
    sign_below signing_below by_signing officer principal shareholder founder director owner
    proprietor representative partner`,
  relative:
    'parent guardian spouse relative mother father mom dad son daughter family_member sponsor responsible_party roommate friend child',
  entity: 'business corporation llc entity organization partnership firm',
  jointly:
    'jointly severally joint_and_several unconditional unconditionally absolute absolutely primary primarily without_first equally as_if continuing',
  assurance:
    'satisfaction satisfied money_back workmanship quality defect accuracy uptime result availability uninterrupted',
};
