export const POWER_CONCEPTS = {
  may: 'may can reserve entitled right_to free_to allowed permitted authorize option get_to let permission power_to able_to',
  must: 'shall will must agree required obligated promise covenant undertake have_to need_to',
  not: `not no never neither nor none nothing nobody refrain prohibited forbidden barred_from
    off_limits closed_to`,
  without: 'without',
  mutual: `either_party each_party both_parties neither_party either_side each_side both_sides
    neither_side mutual mutually each_other one_another other_party either_of_us both_of_us
    neither_of_us each_of_us we_both both reciprocal parties other_side`,
  condition: 'if should when in_event in_case provided where',
  exception:
    'except excluding other_than not_apply nothing_in save_for does_not_limit not_prevent not_prohibit not_restrict not_affect',
  all: 'any all every everything anything whatever whatsoever entire whole full',
  discretion: `discretion any_reason no_reason without_cause without_reason see_fit sole_judgment
    sole_option at_will for_convenience we_choose we_decide we_want we_like we_wish we_please
    we_deem we_feel we_think we_believe we_determine our_option our_opinion our_judgment our_call
    without_explanation whatever_reason giving_reason unilaterally up_to_us say_why we_think_best
    it_please feel_like our_choice its_pleasure it_see_fit it_deem any_grounds without_saying_why
    or_none pleasure whim we_say we_see_fit suit_us no_explanation no_questions we_prefer
    its_judgment own_judgment its_estimation its_election its_option sole_determination absolute
    assigning_cause without_assigning`,
  unannounced: `without_notice without_prior without_advance no_notice without_warning unannounced
    without_telling without_notifying without_asking no_warning without_any_notice
    without_further_notice without_calling without_knocking need_not not_have_to no_advance no_prior
    heads_up without_letting without_notification without_any_warning without_first
    without_appointment without_being_told without_you_knowing no_heads_up no_knock announcement
    without_announcement not_call_ahead whether_or_not_you surprise`,
  notice:
    'notice notify notification tell inform warn remind reminder let_us_know let_you_know announce',
  writing: 'writing written letter mail certified email signed form',
  consent:
    'consent approval approve permission agree_in_writing signed_by sign_new accept okay ok say_yes confirm request ask',
  reasonable:
    'reasonable reasonably emergency material materially cure good_cause for_cause actual documented itemized ordinary_wear normal_wear',
  change: `change modify modification amend amendment revise revision alter update vary rewrite
    replace substitute swap adjust edit supplement add_to new_terms new_rules new_version relocate
    reassign redo redone new_conditions newer promulgate supersede tweak rework reword redraw
    overhaul newest latest_version reissue`,
  agreement:
    'agreement contract lease terms policy rule condition provision deal arrangement handbook',
  offering:
    'service membership subscription plan account access feature program site website platform app amenity schedule coverage enrollment',
  acceptance: 'continued_use continuing_to_use continue_to_use keep_using posting posted bound_by',
  remove:
    'remove removal delete deletion take_down erase wipe purge discard pull screen reject block',
  content: 'content material post submission upload data file comment listing message photo',
  enter: `enter entry come_in go_in go_into come_into access inspect inspection walk_through walk_in
    drop_by stop_by come_by let_ourselves let_myself let_itself passkey master_key show let_himself
    let_herself let_themselves step_inside go_inside come_inside come_on_in go_upon look_around
    our_key open_your pop_in swing_by poke_around ingress admittance barge wander_in look_in`,
  place:
    'premises unit apartment home house room dwelling property space residence building locker lot',
  repair: 'repair fix maintain maintenance replace replacement upkeep mend restore',
  fixture:
    'roof plumbing heating furnace hvac electrical structural appliance foundation pipe water_heater air_conditioning wiring sewer pest mold boiler septic habitable',
  seize: `seize repossess repossession take_possession retake take_back lock_out lockout padlock
    overlock change_lock tow auction sell dispose confiscate impound lien distrain re_enter reenter
    haul_away immobilize remotely throw_away self_help by_force hold_onto curb lock_get_changed
    our_own_lock take_it_back pull_out switch_off discard donate detain distraint boot_your grab
    snatch repo keep_your hold_your take_your put_out cart_off chain`,
  belongings:
    'belongings possessions goods personal_property contents stuff things vehicle car equipment collateral furniture item valuables',
  assign: `assign assignment transfer convey grant license belong own ownership property_of title
    vest sublicense hand_over be_ours become_ours belong_to_us all_ours pass_to_us we_own`,
  creation: `invention idea intellectual patent copyright discovery work_product design creation
    improvement conceive create invent develop moral_rights write make_up feedback recipe code song
    artwork routine choreography lesson_plan curriculum draft sketch concept dream_up come_up_with
    think_up writing`,
  offDuty:
    'own_time outside_working outside_of_work off_duty unrelated whether_or_not at_home weekend spare_time personal_time before_or_after not_related',
  likeness: `likeness image photograph photo picture video voice name footage recording portrait
    testimonial face film pics pic snapshot selfie clip persona effigy`,
  marketing: `advertising advertise marketing promotional promote publicity commercial social_media
    ad brochure advertiser marketer offers socials billboard flyer promo instagram website_and`,
  criticize: `disparage disparaging disparagement criticize critical negative derogatory badmouth
    bad_mouth defame unfavorable complain bad_review speak_ill unflattering reputation star
    trash_talk bad_stuff bad_things slam gripe rant knock_us look_bad unkind unhappy disrepute
    denigrate adverse_comment one_star`,
  speak: 'review statement comment post say speak publish remark rating talk online publicly',
  personalData: `personal_information personal_data your_information your_data contact_details
    contact_information phone_number email_address history profile your_details location_data
    your_name your_number your_info info your_email habits preferences mailing_list customer_list
    particulars`,
  disclose: 'sell share disclose rent trade provide_to pass give license monetize',
  outsider:
    'third_party partner affiliate anyone someone anybody somebody others sponsor broker visitor guest outside',
  law: 'law legal statute regulation ordinance required_by permitted_by',
  secret: 'confidential confidentiality proprietary trade_secret nondisclosure',
  emergency: 'emergency urgent fire flood',
  misconduct: `smoking smoke noise lockout locked_out lost_key unauthorized per_violation
    per_occurrence per_incident each_violation infraction fine fined offense waste litter
    pick_up_late late_pick liquidated_damages misuse caught each_time every_time apiece per_offense
    each_offense citation`,
};
