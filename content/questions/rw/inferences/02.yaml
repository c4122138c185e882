subskill: Inferences
questions:
  - id: inf-026
    difficulty: hard
    topic: Hawaiian immersion schools
    passage: |-
      Suppose that students at a Hawaiian-language immersion school favor a construction rarely heard in archival recordings of native speakers. One account attributes the preference to interference from English, which should abate as a child’s exposure to Hawaiian increases, whatever the source of that exposure. A rival account holds that the students are faithfully acquiring the usage of their teachers, who learned Hawaiian as adults, and that children adopt a form in proportion to its frequency in the Hawaiian they hear. A few of the students also speak Hawaiian at home, with parents whose usage is indistinguishable from the teachers’. Compared with their classmates from English-speaking homes, these students should favor the construction ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'more strongly if the first account is correct but less strongly if the second is.'
        mistake: |-
          This swaps the direction of the first account: extra Hawaiian should weaken interference. Nor would parents who talk like the teachers steer children away from the construction.
      - text: 'about as strongly if the first account is correct but more strongly if the second is.'
        mistake: |-
          It may seem that the parents’ Hawaiian would only reinforce the habit. But exposure from any source reduces interference, and the construction’s share of what these children hear doesn’t rise.
      - text: 'less strongly if the first account is correct but about as strongly if the second is.'
        correct: true
      - text: 'less strongly if either account is correct, though for a different reason in each case.'
        mistake: |-
          A home language sounds like a cure either way. On the second account, however, children copy what they hear, and these parents use the construction just as the teachers do.
    rationale: |-
      Apply one account at a time. The first says that more Hawaiian, from any source, means less interference, so these students should favor the construction less.
      The second depends on how common the construction is within the Hawaiian a child hears. Parents who speak like the teachers add hours but leave that proportion unchanged. With rival hypotheses, identify exactly which quantity each one says matters.

  - id: inf-027
    difficulty: easy
    topic: mangrove salt exclusion
    passage: |-
      Mangrove trees cope with seawater in two main ways: some block nearly all of the salt at their roots, while others let more of it in and then release it through glands on their leaves. A botany class grew seedlings of two mangrove species in equally salty water. After a month, the first species had salty sap and leaves coated with salt crystals. The second species, though just as healthy, had almost no salt in its sap and none on its leaves. These results suggest that the second species ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'releases salt through its leaves faster than the first species does.'
        mistake: |-
          Quick release might seem to explain the fresh sap, but released salt would show up on the leaves, and this species had none there.
      - text: 'keeps more salt from entering its roots than the first species does.'
        correct: true
      - text: 'suffers more harm from salty water than the first species does.'
        mistake: |-
          Lacking crystals could look like a failure to cope. The text says, though, that the second species was just as healthy as the first.
      - text: 'stores more salt in its sap than the first species does.'
        mistake: |-
          Salt that isn’t on the leaves might be inside the plant, but the class checked: the second species had almost no salt in its sap.
    rationale: |-
      The first sentence offers two strategies: block salt at the roots, or take it in and release it from the leaves. The second species sat in salty water yet had almost no salt inside it and none on its leaves, so the salt must have been stopped at the roots.
      When a text defines two categories, match each result to one of them.

  - id: inf-028
    difficulty: medium
    topic: cone snail venom
    passage: |-
      Some cone snails produce two venoms, one that paralyzes prey and another that repels attackers, and both are costly to make. Biologist Amina Sarr gave two groups of captive snails identical daily rations but regularly exposed one group to the scent of a predator. The two groups ultimately produced the same total quantity of venom, and the potency of each kind was unchanged, yet the exposed snails produced twice as much of the defensive kind as the other snails did. Assuming that wild snails respond similarly, Sarr’s results suggest that those living among many predators may ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'devote more of their energy to making venom than other snails do.'
        mistake: |-
          Doubling the defensive venom sounds like a larger investment overall, but total output was equal in the two groups. Only the mix was shown to change.
      - text: 'compensate for having less hunting venom by making that venom stronger.'
        mistake: |-
          These snails would indeed have less hunting venom. However, the potency, or strength, of each kind stayed the same, so there is no sign of compensation.
      - text: 'need less food than other snails do to make a given amount of venom.'
        mistake: |-
          Getting more defensive venom from the same rations can look like efficiency. Yet equal food yielded equal total venom, so neither group was more efficient.
      - text: 'be less well supplied with the means of subduing their prey than other snails are.'
        correct: true
    rationale: |-
      There are two venoms, and the total stayed fixed. If the exposed snails made more of the defensive one, they must have made less of the one that paralyzes prey. Since its strength didn’t change, they were left less equipped to hunt.
      Whenever a total holds steady and one part grows, work out what had to shrink, even if the text never mentions it.

  - id: inf-029
    difficulty: hard
    topic: Dickens’s serial installments
    passage: |-
      Charles Dickens’s characters often announce themselves with a repeated phrase or gesture. Critic Helen Beckwith traces the device to serial publication: readers who waited a month between installments needed help recognizing whom they had already met. Omar Tazi objects that such tags also appear in *A Christmas Carol*, which was issued whole and can be read in an evening. Beckwith replies that Dickens had by then been writing serials for seven years and that expedients adopted under constraint tend to harden into an author’s manner. Her reply accommodates Tazi’s example, but it also commits her to the view that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the need that gave rise to Dickens’s tags cannot be assumed to exist wherever the tags are found.'
        correct: true
      - text: 'the first readers of *A Christmas Carol* depended on its tags much as readers of the serials depended on theirs.'
        mistake: |-
          This would be one way to answer Tazi, but it isn’t Beckwith’s. She explains these tags by the author’s habits, without claiming that the book’s readers needed them.
      - text: 'the tags in Dickens’s later serials no longer helped readers recognize characters from earlier installments.'
        mistake: |-
          Beckwith does think that the tags became habitual. A habit can still be useful, though, and readers of later serials still had to wait between installments.
      - text: 'Dickens would probably have developed his tags even if none of his fiction had been published serially.'
        mistake: |-
          Calling the tags part of his “manner” may make them sound inborn. Beckwith maintains that serial publication created that manner, so she needn’t accept this at all.
    rationale: |-
      Beckwith says that the tags began as memory aids for serial readers. Tazi points to a book whose readers needed no such aid. She answers that the tags had become a habit, which means that Dickens could use them even where the original need was absent.
      To find what a reply commits someone to, ask what must be true for it to work. Here, a device must be able to outlast its cause.

  - id: inf-030
    difficulty: easy
    topic: Dong Son drums
    passage: |-
      More than two thousand years ago, metalworkers of the Dong Son culture in northern Vietnam cast large drums decorated with birds and boats. The bronze they used could not be made without both copper and tin. Imagine that archaeologists uncover a village workshop where such drums were clearly cast. A thorough survey shows that the surrounding area has plenty of copper but has never had any source of tin. The archaeologists could reasonably conclude that the village’s metalworkers ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'made their bronze drums from local copper and nothing else.'
        mistake: |-
          Copper was plentiful nearby, so this seems convenient. But the text says that the bronze couldn’t be made unless tin was included as well.
      - text: 'relied on some metal that had been brought in from outside the area.'
        correct: true
      - text: 'decorated drums that had been cast in other villages.'
        mistake: |-
          Importing finished drums would get around the lack of tin, but we are told that the drums were clearly cast in this very workshop.
      - text: 'used up the area’s supply of tin by making drums.'
        mistake: |-
          An exhausted supply would explain why no tin is there today. The survey, however, shows that the area never had any tin to use up.
    rationale: |-
      Combine three facts: the bronze requires tin, bronze drums were cast in the village, and the area never had tin. The only way for all three to be true is for metal to have been brought in from somewhere else.
      If something can’t happen without an ingredient, and it did happen, then the ingredient must have come from somewhere.

  - id: inf-031
    difficulty: hard
    topic: forecasting tournaments
    passage: |-
      Entrants in a forecasting tournament assigned probabilities to two hundred events, each of the form “this will occur at some point within ten years.” A question is scored as soon as its outcome is certain, with entrants earning more the higher the probability they gave to whatever outcome resulted. None of the events could be ruled out before the decade’s end. After three years, the organizers reviewed the forty questions scored so far and noted that the leaders were disproportionately people who regard the world as volatile and had rated nearly every event as likely. The organizers took this as evidence that such an outlook improves accuracy, but ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'those entrants would be expected to lead at this stage even if most of their forecasts eventually prove mistaken.'
        correct: true
      - text: 'those entrants have probably been penalized more heavily so far than they will be on the remaining questions.'
        mistake: |-
          This senses that early scoring is lopsided but gets the direction wrong. Every penalty for predicting an event that never happens is still to come.
      - text: 'the questions scored so far probably understate the proportion of the two hundred events that will occur.'
        mistake: |-
          More events may well occur in seven more years. Among the scored questions, though, the proportion that occurred is already 100 percent, which can’t be an understatement.
      - text: 'entrants who rated most events as unlikely can be expected to overtake the leaders once every question is scored.'
        mistake: |-
          The skeptics could catch up, but that depends on how many events fail to occur. Showing that the early standings are biased doesn’t tell us who will win.
    rationale: |-
      Ask which questions could have been scored by year three. No event can be ruled out early, so all forty must be events that happened. Anyone who called everything likely looks excellent on that set, while the forecasts that may sink them remain unscored.
      A biased sample shows that a conclusion is unsupported. Be careful not to go further and declare the opposite conclusion true.

  - id: inf-032
    difficulty: medium
    topic: Asante gold weights
    passage: |-
      Asante merchants in West Africa measured gold dust against small brass weights, some geometric and others shaped like animals or people. Weighing the pieces in a private collection, a student found that the geometric weights conformed closely to a single series of units, whereas the figurative ones did not, and concluded that figurative weights were made with less concern for accuracy. Yet the collection’s geometric weights all came from one merchant’s kit, while its figurative weights were gathered from many towns, and units could differ somewhat from place to place. Thus, ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the figurative weights may each have been accurate by the standard of the place where they were used.'
        correct: true
      - text: 'the geometric weights may have conformed to units that were accepted in more towns than other units were.'
        mistake: |-
          Their consistency might suggest a widespread standard, but they all belonged to one merchant. A single kit can’t reveal how many towns shared its units.
      - text: 'the figurative weights were probably made with greater concern for accuracy than the geometric ones were.'
        mistake: |-
          The student’s comparison is flawed, but a flawed comparison doesn’t prove the reverse. Nothing indicates that the figurative weights were the more carefully made group.
      - text: 'merchants probably preferred figurative weights to geometric ones when trading far from their own towns.'
        mistake: |-
          “Many towns” describes where the collection’s pieces were gathered. It says nothing about which weights merchants chose to carry with them when they traveled.
    rationale: |-
      The two groups differ in shape, but they also differ in origin: one kit versus many towns. Because units varied by place, weights from many towns would disagree with one another even if each was made with great care.
      When two groups differ in a second way, that second difference may be the real cause of the result, so the first explanation is no longer secure.

  - id: inf-033
    difficulty: hard
    topic: Mimosa leaf folding
    passage: |-
      The leaflets of *Mimosa pudica* fold when disturbed but cease to do so if the disturbance is repeated. To count as learning, such a decline must be attributable neither to exhaustion of the structures that move the leaflets nor to dulling of the cells that detect the stimulus. In a classroom experiment, plants that had stopped responding to puffs of air folded fully when heat was applied moments later, and the students declared that the plants had learned to disregard the puffs. Granting that the same structures move the leaflets in both cases but that air and heat are detected by different cells, the response to heat ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'shows that the plants could still detect the puffs but leaves open whether they could still fold in response.'
        mistake: |-
          This reverses what was tested. Folding for heat proves that the leaflets could move, but it reveals nothing about the separate cells that detect air.
      - text: 'indicates that the plants stopped folding because their sensitivity to the puffs had dulled, not because they had learned.'
        mistake: |-
          Dulled detection remains possible, which makes this tempting. But learning remains possible too, since both explanations predict that the plants would still fold when heated.
      - text: 'would have supported the students’ conclusion more strongly if it had been as weak as the response to the final puffs.'
        mistake: |-
          Ignoring heat as well might look like broader learning. It would actually be just what exhausted leaflets would do, leaving the students with a weaker case.
      - text: 'eliminates one alternative to the students’ conclusion but would be expected whether or not the other alternative is correct.'
        correct: true
    rationale: |-
      Learning requires excluding two alternatives: tired movers and dulled detectors. The leaflets folded for heat, so the movers, which both responses share, weren’t tired. But heat uses different detectors, so it would trigger folding whether or not the air detectors had dulled.
      When a claim has two requirements, check the evidence against each. A test of one leaves the other undecided, neither proved nor disproved.

  - id: inf-034
    difficulty: easy
    topic: kidney exchange matching
    passage: |-
      In a kidney exchange, a volunteer who isn’t a medical match for a loved one donates to a stranger, and the loved one receives a kidney from another volunteer. Planners at one exchange program scheduled all linked surgeries for the same day because they believed that many volunteers would back out once their own loved ones had received kidneys. When a shortage of operating rooms forced the program to let volunteers donate weeks after their loved ones’ surgeries, nearly every volunteer still donated. This outcome suggests that the planners had ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'underestimated how likely volunteers were to keep their promises.'
        correct: true
      - text: 'overestimated how many volunteers would be a match for their loved ones.'
        mistake: |-
          Matching explains why exchanges exist, but the planners’ belief was about volunteers backing out. The outcome gives no new information about medical matches.
      - text: 'underestimated how long patients would need to recover from surgery.'
        mistake: |-
          The delay of several weeks came from a shortage of operating rooms. The text never discusses how long it took any patient to recover.
      - text: 'overestimated how willing volunteers were to donate to strangers.'
        mistake: |-
          This points the wrong way. The planners expected many volunteers to withdraw, yet nearly all donated, so they were more willing than predicted.
    rationale: |-
      Compare the belief with the result. The planners thought that many volunteers would back out if given the chance. When volunteers got that chance, almost none did. So the volunteers were more dependable than the planners had supposed.
      With “overestimated” and “underestimated,” first say to yourself whether reality turned out higher or lower than the prediction, and then read the choices.

  - id: inf-035
    difficulty: medium
    topic: Doggerland history
    passage: |-
      Doggerland, a plain that once joined Britain to continental Europe, now lies beneath the North Sea. Fishing nets dragged across miles of seabed have brought up many of its inhabitants’ tools, but the nets tear objects from the sediment layers in which they lay. Cores drilled from the seabed preserve those layers, whose pollen records how the vegetation changed from one period to the next; being only inches wide, however, cores almost never contain an artifact. An archaeologist choosing between these two sources of evidence must therefore accept that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the source that samples more of the seabed is the less likely to show what the inhabitants made.'
        mistake: |-
          Nets do sample more of the seabed, but that is exactly why they find tools. Their weakness is that they lose the surrounding layers.
      - text: 'the source that preserves sediment layers comes mainly from places where few people ever lived.'
        mistake: |-
          Cores rarely hold artifacts, which might suggest empty land. The text gives another reason: they are so narrow that they would miss objects almost anywhere.
      - text: 'neither source can reveal much about how the landscape changed before the sea covered it.'
        mistake: |-
          Each source has a drawback, but this isn’t one that they share. The pollen in the cores records changes in vegetation from period to period.
      - text: 'the source more likely to yield a tool is the less able to show what grew nearby when it was used.'
        correct: true
    rationale: |-
      Sort out each source’s strength and weakness. Nets find tools but separate them from their layers. Cores keep the layers, and the layers hold the pollen that shows what was growing. So the method that finds tools loses the evidence of the plants around them.
      When choices describe things without naming them, substitute the names (“nets,” “cores”) before you judge each statement.

  - id: inf-036
    difficulty: hard
    topic: retinal blind spot
    passage: |-
      Stripes drifting across one eye’s blind spot appear uninterrupted, either because the brain actively represents motion there or because it merely disregards the gap. Wei Liang reasoned that only active representation would fatigue motion-sensitive neurons serving that region, making a stationary patch later shown there to the other eye seem to drift backward. Viewers did report this aftereffect. A colleague countered that fatigue might simply spread inward from neurons stimulated by the surrounding stripes. Liang therefore moved the display just off the blind spot, to otherwise comparable retina, and cut from it a visible hole of the same size. A patch later shown where the hole had been appeared motionless, suggesting that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the brain disregards a gap in a moving pattern whether or not that gap coincides with the blind spot.'
        mistake: |-
          A motionless patch fits an ignored gap, but only in the second test. The blind spot produced an aftereffect, so the two gaps were evidently treated differently.
      - text: 'the original aftereffect arose from neurons serving the surrounding area rather than the blind spot itself.'
        mistake: |-
          This is the colleague’s proposal. Stripes surrounded the visible hole too, so if surrounding neurons were responsible, the second patch should also have seemed to drift.
      - text: 'the original aftereffect reflected activity in the brain that surrounding motion alone is insufficient to produce.'
        correct: true
      - text: 'motion-sensitive neurons become fatigued only if light from a moving pattern strikes the receptors that supply them.'
        mistake: |-
          That would explain the second result taken alone. But the first aftereffect appeared at the blind spot, where the viewing eye couldn’t detect the stripes at all.
    rationale: |-
      Both tests had a gap surrounded by moving stripes. If fatigue just spread inward, both should have produced an aftereffect. Only the blind spot did, so surrounding motion isn’t enough; something more, such as the brain’s representing motion in the gap, was at work.
      A follow-up test that finds nothing can still be informative. Ask whose explanation predicted that it would find something.

  - id: inf-037
    difficulty: medium
    topic: Kathakali gestures
    passage: |-
      Performers of Kathakali, a dance-drama of southern India, convey whole sentences with their hands, using gestures for objects, actions, and grammatical relations such as “if.” Ritu Dutta showed silent clips of twenty gestures, with the performer’s face hidden, to people who had never seen Kathakali. The viewers guessed most of the meanings correctly, and a reviewer concluded that newcomers can follow Kathakali’s hand language without instruction. All twenty gestures, though, denoted things such as fish and lotus blossoms, whose shapes the hands can imitate. Dutta’s results therefore ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'leave unsettled whether newcomers could grasp complete statements made with the hands.'
        correct: true
      - text: 'indicate that newcomers need instruction to grasp gestures for grammatical relations.'
        mistake: |-
          That is a sensible guess, but Dutta showed no grammatical gestures. Her results can’t indicate either success or failure on something that she didn’t test.
      - text: 'leave unsettled whether newcomers can identify any gestures without facial cues.'
        mistake: |-
          The study does leave questions open, but it answers this one: the performer’s face was hidden, and viewers still identified most of the gestures.
      - text: 'indicate that performers favor gestures that imitate shapes when addressing newcomers.'
        mistake: |-
          The imitative gestures were the ones selected for the clips. That tells us about the study’s design, not about how performers adapt to their audiences.
    rationale: |-
      Whole sentences in Kathakali include actions and grammatical relations, but Dutta tested only gestures that look like the objects they name. Success with those doesn’t show that viewers could follow the rest, so the reviewer’s broad claim remains untested.
      Hold a conclusion up against what was actually sampled. For anything outside the sample, the honest verdict is that we don’t know yet.

  - id: inf-038
    difficulty: easy
    topic: zodiacal light
    passage: |-
      The zodiacal light is a faint glow sometimes seen in the sky after dusk. It is produced when sunlight scatters off dust drifting between the planets: the more dust there is, the brighter the glow. Individual grains don’t last, since they gradually spiral into the Sun or are pushed out of the solar system, but comets and colliding asteroids keep releasing new ones. If these and all other sources stopped supplying dust, then over time the zodiacal light would most likely ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'brighten, because less dust would be blocking the sunlight.'
        mistake: |-
          Dust often dims things in everyday life, but here dust creates the glow by scattering sunlight. Having less of it would mean less light.
      - text: 'fade, because the dust being lost would not be replaced.'
        correct: true
      - text: 'stay the same, because the existing dust would remain in place.'
        mistake: |-
          This would be right if the grains were permanent. The text says that they spiral into the Sun or get pushed out of the solar system.
      - text: 'fade, because the remaining dust would stop moving toward the Sun.'
        mistake: |-
          The glow would fade, but for a different reason. Nothing suggests that cutting off new dust would change how the existing grains move.
    rationale: |-
      The glow depends on the amount of dust, and dust is always being lost. At present, new dust makes up for the losses. Remove the supply and the amount must fall, so the glow would grow dimmer.
      When a choice gives both a prediction and a reason, confirm each half against the text before you settle on it.

  - id: inf-039
    difficulty: hard
    topic: citation patterns
    passage: |-
      Tracing references to an influential chemistry paper, Pavel Orlov found that 30 percent gave the same wrong page number, an error too peculiar to have arisen more than once and one that appears nowhere in the paper itself or in the journal’s index. The authors of those references, he reasoned, had reproduced them from other scholars’ bibliographies, and he went on to claim that at least 30 percent of those citing the paper had never read it. Even if Orlov is right about how the error spread, it establishes his further claim only if ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'scholars who have consulted a paper do not then rely on others for the details needed to cite it.'
        correct: true
      - text: 'scholars who give a paper’s page number correctly have generally read the paper that they are citing.'
        mistake: |-
          This would matter if Orlov claimed exactly 30 percent. He says “at least,” so additional nonreaders among the accurate citers would do his claim no harm.
      - text: 'scholars who have not read a paper usually make some error when they include it in a bibliography.'
        mistake: |-
          This reverses the link. Orlov needs the error to signal a nonreader; he doesn’t need most nonreaders to make errors, since they could copy correct references.
      - text: 'the scholar who first recorded the wrong page number did so without having read the paper.'
        mistake: |-
          The error’s origin seems important, but Orlov’s argument concerns the people who repeated it. A careful reader could have made the first slip without affecting that reasoning.
    rationale: |-
      Orlov’s evidence shows that these authors copied a reference. His claim is that they didn’t read the paper. Those are different things: someone could read the paper and later paste its details from another bibliography. The argument works only if readers don’t do that.
      To find a required assumption, put the evidence beside the conclusion and look for the idea that appears in just one of them.

  - id: inf-040
    difficulty: easy
    topic: Hurston’s dialogue
    passage: |-
      Zora Neale Hurston spelled her characters’ dialogue to capture the sounds of Black speech in rural Florida. A teacher gave the same Hurston story to two classes of similar reading ability, neither familiar with the dialect. One class read silently, while the other followed the text as a recording of it played. The classes scored equally well on questions about the narration, which uses standard spelling, but the class that heard the recording scored much higher on questions about the dialogue. This suggests that ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'listening to the story drew students’ attention away from its narration.'
        mistake: |-
          Gains in one area can come at a cost in another, but not here: the listeners understood the narration just as well as the silent readers did.
      - text: 'the students who read silently were weaker readers to begin with.'
        mistake: |-
          Weaker skills could explain a lower score, except that the classes are described as similar in ability and did equally well on the narration.
      - text: 'hearing the words helped students make sense of unfamiliar spellings.'
        correct: true
      - text: 'the recording improved students’ understanding of all parts of the story.'
        mistake: |-
          The recording did help, but this stretches the finding too far. Scores on the narration were the same with the recording as without it.
    rationale: |-
      The recording made a difference for the dialogue and none for the narration. What sets the dialogue apart is its spelling, which represents a way of speaking that the students didn’t know. Hearing it most likely helped them work out those words.
      When a benefit appears in only one part of a task, look for what is special about that part.

  - id: inf-041
    difficulty: medium
    topic: honeyguide calls
    passage: |-
      In parts of Africa, honey hunters use special calls to attract greater honeyguides, birds that lead people to bees’ nests. To learn how dependably the calls work, Grace Namukasa consulted the logbook of a village cooperative, where hunters describe an outing whenever they bring in honey to sell. In nine of every ten entries, a bird had answered the hunter’s call. Hunters told Namukasa that they call on every outing but that when no bird comes, they usually return with nothing. It follows that the logbook probably ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'understates how often a bird that answers a call leads the way to honey.'
        mistake: |-
          Some guided outings may be missing from the logbook, but those would be the failures. Recording only trips that yield honey makes the birds look more reliable, not less.
      - text: 'exaggerates the share of outings on which hunters attempt to call a bird.'
        mistake: |-
          The logbook does leave out many trips, but hunters call on every outing. A rate that is already 100 percent can’t be exaggerated.
      - text: 'understates the share of successful outings on which a bird was present.'
        mistake: |-
          Successful outings are the very ones that the logbook captures, so it should describe them fairly. The distortion comes from leaving out the failures.
      - text: 'exaggerates the share of outings on which a hunter’s call attracts a bird.'
        correct: true
    rationale: |-
      An outing is logged only when it produces honey. Outings on which no bird comes usually produce none, so most unanswered calls never reach the logbook. That makes nine in ten too high as a measure of how often calling works.
      Before trusting a rate, check what had to happen for a case to be recorded at all.

  - id: inf-042
    difficulty: hard
    topic: superior mirages
    passage: |-
      When cold seawater chills the air beneath a warmer layer, light from a distant object arcs downward on its way to an observer, who perceives each part of the object as lying in the direction from which its light finally arrives—that is, above its true position. The displacement depends not on how cold the air is but on how sharply temperature rises with height along the light’s path. One morning, the air off a certain coast is coldest at the surface and warms only slightly through the layer traversed by light from a faraway lighthouse’s base, then warms abruptly in the higher layer traversed by light from its top. The lighthouse should appear ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'vertically compressed, since its base will seem to be raised more than its top is.'
        mistake: |-
          The base’s light crosses the coldest air, but coldness isn’t what counts. Temperature changes only slightly in that layer, so the base is displaced the least.
      - text: 'vertically compressed, since its top will seem to be lowered more than its base is.'
        mistake: |-
          Light from the top does bend downward the most. Light that curves down arrives from above, however, so the top looks higher than it is.
      - text: 'vertically stretched, since its base will seem to be raised less than its top is.'
        correct: true
      - text: 'vertically stretched, since its base will seem to be lowered while its top is raised.'
        mistake: |-
          The overall shape is right, but lowering isn’t part of this mechanism. Temperature still rises with height near the surface, so the base is lifted slightly.
    rationale: |-
      Air that warms with height makes things look higher, and sharper warming lifts them more. The base’s light passes through slight warming, so the base rises a little. The top’s light passes through abrupt warming, so the top rises a lot. The distance between them grows.
      For a mechanism, trace each part separately, then combine the effects. Watch for details, like “coldest,” that the text has already called irrelevant.

  - id: inf-043
    difficulty: easy
    topic: Basque as an isolate
    passage: |-
      Linguists classify Basque, spoken in parts of Spain and France, as an isolate: a language with no known living relatives. A student who noticed that many Basque words resemble Spanish ones proposed that the two languages must descend from a common ancestor. But speakers of Basque and Spanish have lived side by side for centuries, and neighboring languages routinely borrow words from each other whether or not they are related. Therefore, the resemblances that the student noticed ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'show that Basque is more closely related to Spanish than to French.'
        mistake: |-
          This accepts the student’s idea that similar words prove kinship, which the text challenges. No comparison with French words is ever made, either.
      - text: 'could be the result of long contact rather than shared ancestry.'
        correct: true
      - text: 'probably arose before speakers of the two languages became neighbors.'
        mistake: |-
          Very old similarities would help the student’s case, but the text points to borrowing, which would have happened after the speakers became neighbors.
      - text: 'suggest that Basque borrows words only from related languages.'
        mistake: |-
          Borrowing is the right subject, but the text says that it happens whether or not languages are related, and Basque has no known living relatives.
    rationale: |-
      The student sees similar words and assumes a common ancestor. The sentence beginning with “But” supplies another cause: neighbors borrow words, and these two languages have been neighbors for centuries. So the similar words needn’t indicate any family relationship.
      When a text introduces a second possible cause, expect a conclusion saying that the first one hasn’t been proved.

  - id: inf-044
    difficulty: hard
    topic: Cherokee syllabary
    passage: |-
      The syllabary that Sequoyah devised for writing Cherokee was adapted for print in the late 1820s. Consider an undated manuscript sermon whose characters imitate features introduced by that typeface. The sermon also appears in an 1845 pamphlet, and a cataloger, citing the printlike handwriting, has described the manuscript as a copy of the pamphlet. The pamphlet, however, lacks a string of characters that begins in the middle of one word and ends in the middle of another, leaving nonsense. In the manuscript, that string is present and occupies exactly one line. Since someone reproducing a text can easily skip a line, the evidence suggests that the manuscript ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'was written after the pamphlet appeared, by someone who recognized the printer’s omission and repaired it.'
        mistake: |-
          A copyist might repair a gap, but the restored characters would have no reason to fill exactly one line. That fit suggests that the manuscript’s layout caused the omission.
      - text: 'was written before the pamphlet appeared, by someone whose handwriting was nonetheless influenced by print.'
        correct: true
      - text: 'was written before the typeface was designed and later served as the printer’s source for the pamphlet.'
        mistake: |-
          The manuscript probably was the printer’s source, but this pushes it back too far. Its handwriting imitates features that didn’t exist until the typeface introduced them.
      - text: 'was written after the typeface was designed and shares an error with the source used for the pamphlet.'
        mistake: |-
          The timing fits the handwriting, but there is no shared error. The manuscript contains the full string of characters; only the pamphlet leaves it out.
    rationale: |-
      The pamphlet’s gap matches one full line of the manuscript, so the printer most likely worked from this manuscript and skipped that line. The manuscript therefore existed by 1845. Its handwriting imitates the typeface, so it also dates from after the late 1820s. The cataloger rightly saw print’s influence but chose the wrong source.
      In dating problems, establish the earliest and latest possible dates separately.

  - id: inf-045
    difficulty: medium
    topic: legislative term limits
    passage: |-
      Supporters of term limits often argue that lobbyists derive their influence from friendships cultivated with lawmakers over many years. Elif Korkmaz surveyed members of several regional assemblies before and after term limits took effect. As supporters would predict, close personal ties to lobbyists became rare. Yet the share of bills based on lobbyists’ proposals rose, and it rose most in assemblies that employed few policy experts to brief inexperienced members on complicated issues. Korkmaz’s findings suggest that the supporters’ argument ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'underestimates how quickly lobbyists can form friendships with new lawmakers.'
        mistake: |-
          Fast friendships would explain why lobbyists stayed powerful, but Korkmaz found that close ties became rare. Their influence grew without those personal relationships.
      - text: 'applies better to assemblies with few policy experts than to those with many.'
        mistake: |-
          Assemblies with few experts are where lobbyists gained the most after friendships faded, so those are the places that fit the supporters’ argument worst.
      - text: 'overlooks the tendency of policy experts to promote lobbyists’ proposals.'
        mistake: |-
          Experts do figure in the pattern, but in the opposite way. Lobbyists’ proposals gained the most ground where experts were scarce, not plentiful.
      - text: 'neglects the influence that lobbyists can gain by supplying knowledge.'
        correct: true
    rationale: |-
      Friendships declined while lobbyists’ influence rose, so friendship can’t be its only source. The rise was greatest where new members had few experts to explain complicated issues, which suggests that lobbyists were filling that need for information.
      If an effect grows after its supposed cause is removed, look at where it grows most. That detail usually points to the cause that was missed.

  - id: inf-046
    difficulty: hard
    topic: bicycle self-stability
    passage: |-
      A riderless bicycle’s ability to coast upright was once thought to require trail, a steering geometry in which the front wheel touches the ground behind the steering axis. One museum’s prototype, built without trail in 1890, acquired a heavy front rack in 1892, was refitted to have trail in 1895, and lost the rack in 1898. Believing trail indispensable, a curator concluded that a successful riderless run described in an undated letter must have followed the refit. Tests of replicas now show that the rack makes the original design self-stable but the refitted design unstable, and that without the rack the reverse is true. Thus, the curator’s conclusion ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'must be mistaken, since the run can only have occurred while the rack was attached.'
        mistake: |-
          The curator’s reasoning is faulty, and the rack did stabilize the original design. But the refitted bicycle was stable without the rack, so a later run remains possible.
      - text: 'may be correct, but only if the run occurred before the rack was removed.'
        mistake: |-
          This would place the run between 1895 and 1898, when the bicycle had both trail and the rack. The replicas show that combination to be unstable.
      - text: 'may be correct, but only if the run occurred some years after the refit.'
        correct: true
      - text: 'may be mistaken, but only if the run occurred before the rack was attached.'
        mistake: |-
          The conclusion could be wrong, but not in this way. Before 1892 the bicycle had neither trail nor rack and couldn’t have coasted upright at all.
    rationale: |-
      Make a timeline. From 1890 to 1892 (no trail, no rack), the bicycle was unstable; from 1892 to 1895 (rack only), stable; from 1895 to 1898 (both), unstable; afterward (trail only), stable. The run could have followed the refit, then, but only once the rack came off three years later.
      Keep a conclusion separate from the reasoning behind it: a false assumption can still lead to a true claim.

  - id: inf-047
    difficulty: easy
    topic: smallpox eradication
    passage: |-
      Smallpox was declared eradicated in 1980, after a worldwide vaccination campaign stopped its spread among people. Vaccinating people can permanently eliminate a virus in this way only if the virus has no other host in which to survive. Yellow fever, like smallpox, can be prevented with a highly effective vaccine. The yellow fever virus, however, also circulates continually among wild monkeys and mosquitoes in tropical forests. It follows that vaccinating people against yellow fever ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'offers little protection to those who live near tropical forests.'
        mistake: |-
          The virus persists in forests, but the vaccine is described as highly effective. Protecting a person and wiping out a virus are different achievements.
      - text: 'can keep them from falling ill but is unlikely to wipe out the virus.'
        correct: true
      - text: 'will probably end the spread of the virus among wild monkeys.'
        mistake: |-
          Vaccines protect those who receive them. The virus passes between monkeys and mosquitoes, and that cycle can continue even if every person is immune.
      - text: 'should eliminate the virus as quickly as smallpox was eliminated.'
        mistake: |-
          Both diseases have good vaccines, but elimination also requires that the virus have no other host. Yellow fever fails to meet that condition.
    rationale: |-
      The words “only if” introduce a requirement: to be eliminated by vaccinating people, a virus must have no other host. Yellow fever also lives in monkeys and mosquitoes, so it doesn’t qualify, even though its vaccine protects people well.
      Whenever you see “only if,” test the new case against that requirement first. If the requirement isn’t met, the result won’t follow.

  - id: inf-048
    difficulty: medium
    topic: Welwitschia leaves
    passage: |-
      *Welwitschia*, a plant of the Namib Desert, keeps the same two leaves for centuries, so damage from overheating can be costly. The leaves reflect much of the sunlight that strikes them, which keeps them cooler but leaves less light for photosynthesis. Botanist Marco Rinaldi modeled the plant’s growth at two hypothetical sites. At the first, frequently foggy, leaves never approach harmful temperatures and growth is limited by dim light. At the second, usually cloudless, leaves receive more light than they can use and often overheat. In the model, an increase in reflectiveness would most likely ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'benefit plants at both sites, though more at the second site than at the first.'
        mistake: |-
          Cooling sounds helpful anywhere, but leaves at the foggy site are in no danger from heat. They would gain nothing while giving up scarce light.
      - text: 'reduce heat damage at the second site while slowing photosynthesis equally at both.'
        mistake: |-
          Heat damage would fall at the cloudless site, but the cost wouldn’t be equal. Leaves there have light to spare, whereas foggy-site leaves are short of it.
      - text: 'hinder plants at the first site while helping plants at the second at little cost.'
        correct: true
      - text: 'help plants at the first site gather light while making little difference at the second.'
        mistake: |-
          Plants in fog do need more light, but reflecting light sends it away from the leaf. And cooling would matter a good deal where leaves overheat.
    rationale: |-
      Reflecting more has one benefit, cooling, and one cost, lost light. At the foggy site, cooling isn’t needed and light is scarce, so plants only lose. At the cloudless site, cooling is valuable and light is in surplus, so plants gain while giving up little.
      Weigh both sides of a trade-off in each setting, because the same change can help in one and hurt in another.

  - id: inf-049
    difficulty: hard
    topic: Alma Thomas’s color
    passage: |-
      Alma Thomas built many paintings from dabs of color separated by slivers of exposed background. Such slivers can affect perception in two ways. When they occupy enough of the visual field to be seen distinctly, they push a dab’s apparent lightness away from their own; when they are too fine to be resolved, they pull it toward their own. Imitating Thomas, a student applies identical red dabs to two panels, one white and one black. Seeing the panels up close, where the slivers are distinct, she decides that the red looks too dark on one and repaints that panel’s dabs slightly lighter, until the reds seem to match. From far across the gallery, ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'the red on the black panel should look lighter, and the repainting will have widened the difference.'
        mistake: |-
          Black makes red look lighter only up close. At a distance it darkens the red, and the black panel wasn’t the one that she repainted.
      - text: 'the red on the white panel should look lighter, but the repainting will have narrowed the difference.'
        mistake: |-
          The white panel’s red will look lighter, and a correction sounds as if it should help. But she lightened that very red, adding to the distant effect.
      - text: 'the two reds should still seem to match, since the repainting will have offset the backgrounds’ effects.'
        mistake: |-
          The repainting offsets the effect seen at close range. Once the slivers blur, their effect reverses, so the same adjustment can no longer cancel it.
      - text: 'the red on the white panel should look lighter, and the repainting will have widened the difference.'
        correct: true
    rationale: |-
      Up close, white slivers push the red away from white, making it look darker, so the white panel is the one she lightens. From far away the slivers blur and the effect reverses: white lightens its red, while black darkens its red. Her lighter paint now adds to that gap.
      When a text withholds a fact, such as which panel was repainted, deduce it before making the prediction.

  - id: inf-050
    difficulty: medium
    topic: American chestnut blight
    passage: |-
      Since a fungal blight devastated the American chestnut in the early twentieth century, breeders have crossed the tree with the Chinese chestnut, hoping to produce hybrids suited to American forests. Forester Nora Devlin planted hybrid and pure American seedlings in two similar woodland plots, exposing one plot to the fungus and keeping the other free of it. After eight years, hybrids in the exposed plot were more likely than their American neighbors to be alive. In the unexposed plot, the American trees had the higher survival rate. Devlin’s results suggest that the hybrids ______
    stem: |-
      Which choice most logically completes the text?
    choices:
      - text: 'owe their advantage in the exposed plot to something other than greater overall hardiness.'
        correct: true
      - text: 'survive at a higher rate when the fungus is present than they do when it is absent.'
        mistake: |-
          Hybrids beat their neighbors only where the fungus was present, but that compares them with American trees. We never learn how the two groups of hybrids compared.
      - text: 'would outlast American chestnuts in most woodlands even if the blight were to disappear.'
        mistake: |-
          The unexposed plot is a small picture of a forest without blight, and there the American trees survived at the higher rate, not the hybrids.
      - text: 'are about as vulnerable to the fungus as American chestnuts but better at competing for light.'
        mistake: |-
          An edge in competing for light should have appeared in both plots. The hybrids came out ahead only where the fungus was present.
    rationale: |-
      If the hybrids were simply tougher trees, they would have outsurvived the American chestnuts in both plots. They came out ahead only where the fungus was present, so their advantage must be more specific, most likely an ability to withstand blight.
      Keep track of which groups a study actually compares. These results rank the two kinds of trees within each plot, not one plot against the other.
